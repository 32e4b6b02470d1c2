import type { ReactElement, ReactNode } from 'react';
import { Fragment, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';

import type { ColorPickerOptions } from '~/components/color/ColorPickerSheet';
import { ColorPickerSheet } from '~/components/color/ColorPickerSheet';
import type { NumberKeypadOptions } from '~/components/numbers/NumberKeypad';
import { NumberKeypad } from '~/components/numbers/NumberKeypad';
import type { ActionMenuOptions } from '~/components/overlays/ActionMenu';
import { ActionMenu } from '~/components/overlays/ActionMenu';
import type { ConfirmOptions } from '~/components/overlays/ConfirmDialog';
import { ConfirmDialog } from '~/components/overlays/ConfirmDialog';
import type { PromptOptions } from '~/components/overlays/PromptDialog';
import { PromptDialog } from '~/components/overlays/PromptDialog';

import { createRequiredContext } from './createRequiredContext';
import { useToast } from './ToastContext';

/** Prompts resolve to null when the user cancels. */
export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  promptText(options: PromptOptions): Promise<string | null>;
  promptNumber(options: NumberKeypadOptions): Promise<number | null>;
  promptColor(options: ColorPickerOptions): Promise<string | null>;
  showActionMenu(options: ActionMenuOptions): void;
  /** Mounts any dialog or sheet until it calls `close`. */
  showDialog<Result>(
    renderDialog: (close: (result: Result) => void) => ReactElement,
  ): Promise<Result>;
}

export const [DialogContext, useDialogs] = createRequiredContext<Dialogs>('DialogContext');

let nextDialogId = 0;

/** Holds dialogs above every layout, so that a rotation keeps them and their drafts. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [openDialogs, setOpenDialogs] = useState<{ id: number; element: ReactElement }[]>([]);
  const { hideConfirmation } = useToast();
  const hideEarlierToast = useEffectEvent(hideConfirmation);
  const hasDialog = openDialogs.length > 0;
  // A toast floats above sheets, where it could cover their rows.
  useEffect(() => {
    if (hasDialog) hideEarlierToast();
  }, [hasDialog]);
  const dialogs = useMemo<Dialogs>(() => {
    const showDialog: Dialogs['showDialog'] = (renderDialog) =>
      new Promise((resolve) => {
        const id = nextDialogId++;
        const element = renderDialog((result) => {
          setOpenDialogs((entries) => entries.filter((entry) => entry.id !== id));
          resolve(result);
        });
        setOpenDialogs((entries) => [...entries, { id, element }]);
      });
    return {
      showDialog,
      confirm: (options) => showDialog((close) => <ConfirmDialog {...options} onClose={close} />),
      promptText: (options) => showDialog((close) => <PromptDialog {...options} onClose={close} />),
      promptNumber: (options) =>
        showDialog((close) => <NumberKeypad {...options} onClose={close} />),
      promptColor: (options) =>
        showDialog((close) => <ColorPickerSheet {...options} onClose={close} />),
      showActionMenu: (options) =>
        void showDialog<void>((close) => <ActionMenu {...options} onClose={() => close()} />),
    };
  }, []);
  return (
    <DialogContext value={dialogs}>
      <Portal.Host>
        {children}
        {openDialogs.map(({ id, element }) => (
          <Fragment key={id}>{element}</Fragment>
        ))}
      </Portal.Host>
    </DialogContext>
  );
}
