import { GAMEPAD_BUTTON_LABELS, KEY_LABELS } from '@glowsmith/engine/catalog/inputCodes';
import {
  renameInputAction,
  replaceInputAction,
} from '@glowsmith/engine/project/edits/settingsEdits';
import type { InputAction } from '@glowsmith/engine/project/records/project';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { Switch } from '~/atoms/Switch';
import { OptionRow } from '~/components/properties/OptionRow';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { SectionCard } from '~/components/SectionCard';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { projectSettingsMessages } from '~/locales/projectSettings';

import { BindingRow } from './BindingRow';
import { useNamedItemActions } from './useNamedItemActions';

const BUTTON_LABELS_BY_INDEX = new Map(GAMEPAD_BUTTON_LABELS.entries());

export function InputActionCard({ action }: { action: InputAction }): ReactElement {
  const translate = useTranslator(projectSettingsMessages);
  const translateCommon = useTranslator(commonMessages);
  const applyEdit = useApplyEdit();
  const { showItemMenu } = useNamedItemActions();
  const replaceAction = (replacement: InputAction): void =>
    applyEdit((transaction) => replaceInputAction(transaction, action.name, replacement));
  const showMenu = (): void =>
    showItemMenu(action.name, {
      rename: (transaction, name) => renameInputAction(transaction, action, name),
      remove: (transaction) => replaceInputAction(transaction, action.name, null),
    });
  const stickOptions = [
    { value: '', label: translateCommon('none') },
    { value: '0', label: translate('left') },
    { value: '1', label: translate('right') },
  ];

  return (
    <SectionCard
      title={action.name}
      icon={action.type === 'stick' ? 'joystick' : 'circle-dot'}
      isInitiallyExpanded={false}
      trailing={
        <IconButton
          icon="ellipsis-vertical"
          color="mutedText"
          accessibilityLabel={translateCommon('moreActions')}
          onPress={showMenu}
        />
      }
    >
      {action.type === 'button' ? (
        <>
          <BindingRow
            label={translate('keys')}
            labelsByCode={KEY_LABELS}
            codes={action.keys}
            onChange={(keys) => replaceAction({ ...action, keys })}
          />
          <BindingRow
            label={translate('gamepad')}
            labelsByCode={BUTTON_LABELS_BY_INDEX}
            codes={action.gamepadButtons}
            onChange={(gamepadButtons) => replaceAction({ ...action, gamepadButtons })}
          />
        </>
      ) : (
        <>
          {(['left', 'right', 'up', 'down'] as const).map((direction) => (
            <BindingRow
              key={direction}
              label={translate(direction)}
              labelsByCode={KEY_LABELS}
              codes={action.keys[direction]}
              onChange={(codes) =>
                replaceAction({ ...action, keys: { ...action.keys, [direction]: codes } })
              }
            />
          ))}
          <OptionRow
            label={translate('gamepad')}
            options={stickOptions}
            value={String(action.gamepadStick ?? '')}
            onChange={(index) =>
              replaceAction({ ...action, gamepadStick: index ? Number(index) : null })
            }
          />
          <PropertyRow label={translate('tilt')} layout="trailing">
            <Switch
              accessibilityLabel={translate('tilt')}
              value={action.usesTilt}
              onChange={(usesTilt) => replaceAction({ ...action, usesTilt })}
            />
          </PropertyRow>
        </>
      )}
    </SectionCard>
  );
}
