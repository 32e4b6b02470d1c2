import { isWidgetRecord } from '@glowsmith/engine/ui/editor/WidgetTree';
import { convertToSavedButton } from '@glowsmith/engine/ui/edits/savedButtons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';
import { useUpdateElements } from '~/views/inspector/useUpdateElements';

/** Opens a button in the button maker, or gives it the theme's look again. */
export function ButtonDesignRow({ elementId }: { elementId: string }): ReactElement | null {
  const translate = useTranslator(interfaceMessages);
  const navigation = useNavigation();
  const applyEdit = useApplyEdit();
  const updateElements = useUpdateElements([elementId]);
  const button = useRecord('element', elementId);
  if (!isWidgetRecord(button)) return null;

  const openMaker = (): void => {
    const prefabId = applyEdit((transaction) => convertToSavedButton(transaction, button));
    if (prefabId) navigation.navigate('ButtonMaker', { prefabId });
  };
  return (
    <>
      <Button
        variant="outline"
        icon="paintbrush"
        label={translate('designButton')}
        onPress={openMaker}
      />
      {button.props.buttonStyle && (
        <Button
          variant="text"
          label={translate('useTheme')}
          onPress={() => updateElements({ props: { buttonStyle: null } })}
        />
      )}
    </>
  );
}
