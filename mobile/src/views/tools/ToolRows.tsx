import { TOOL_KEYS } from '@glowsmith/engine/tools/assetTool';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';
import { toolsMessages } from '~/locales/tools';

import { TOOL_ENTRIES } from './toolEntries';

const MESSAGES = { ...interfaceMessages, ...toolsMessages };

/** The More tab's rows for the tools that make assets. */
export function ToolRows(): ReactElement {
  const translate = useTranslator(MESSAGES);
  const navigation = useNavigation();
  return (
    <>
      {TOOL_KEYS.map((key) => (
        <ListRow
          key={key}
          hasChevron
          icon={TOOL_ENTRIES[key].icon}
          title={translate(key)}
          subtitle={translate(`${key}Hint`)}
          onPress={() => navigation.navigate(TOOL_ENTRIES[key].routeName, {})}
        />
      ))}
      <ListRow
        hasChevron
        icon="mouse-pointer-click"
        title={translate('buttonMaker')}
        subtitle={translate('buttonMakerHint')}
        onPress={() => navigation.navigate('ButtonMaker')}
      />
    </>
  );
}
