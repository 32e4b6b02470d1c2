import type { ReactElement } from 'react';

import { useTranslator } from '~/hooks/useTranslator';
import { logicMessages } from '~/locales/logic';
import { EditorTopBar } from '~/views/editor/EditorTopBar';
import { useLogicSwitcher } from '~/views/logic/useLogicSwitcher';

export function CodeView(): ReactElement {
  const translate = useTranslator(logicMessages);
  const openSwitcher = useLogicSwitcher();
  return <EditorTopBar title={translate('scripts')} onTitlePress={openSwitcher} />;
}
