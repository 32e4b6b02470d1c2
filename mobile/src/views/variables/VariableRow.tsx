import {
  addVariable,
  renameVariable,
  setInitialValue,
  setVariableType,
} from '@glowsmith/engine/project/edits/variableEdits';
import type { VariableRecord, VariableValue } from '@glowsmith/engine/project/records/variable';
import { VARIABLE_TYPES } from '@glowsmith/engine/project/records/variable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { variableMessages } from '~/locales/variables';
import { useUsageConfirmation } from '~/views/references/useUsageConfirmation';

import { InitialValueControl } from './InitialValueControl';

const TYPE_ICONS = { number: 'hash', text: 'type', bool: 'toggle-left', list: 'list' } as const;

/** `ownerId` differs from the variable's own if an element inherits the variable from its prefab. */
export function VariableRow({
  variable,
  ownerId,
}: {
  variable: VariableRecord;
  ownerId: string | null;
}): ReactElement {
  const { history } = useProjectSession();
  const { showActionMenu, promptText } = useDialogs();
  const translate = useTranslator(variableMessages);
  const translateCommon = useTranslator(commonMessages);
  const confirmRemoval = useUsageConfirmation();
  const { id, name, type } = variable;

  function changeValue(initial: VariableValue): void {
    history.applyEdit((transaction) => {
      if (variable.ownerId === ownerId) setInitialValue(transaction, id, initial);
      else addVariable(transaction, { name, type, ownerId, initial });
    });
  }

  function promptName(): void {
    void promptText({
      title: translateCommon('rename'),
      label: translateCommon('name'),
      initialValue: name,
      isCode: true,
      onSubmit: (text) => history.applyEdit((transaction) => renameVariable(transaction, id, text)),
    });
  }

  function showTypeMenu(): void {
    showActionMenu({
      title: translate('changeType'),
      actions: VARIABLE_TYPES.map((value) => ({
        label: translate(value),
        icon: TYPE_ICONS[value],
        isSelected: value === type,
        onPress: () => history.applyEdit((transaction) => setVariableType(transaction, id, value)),
      })),
    });
  }

  async function removeVariable(): Promise<void> {
    if (await confirmRemoval(id, name))
      history.applyEdit((transaction) => transaction.removeRecord(id));
  }

  function showMenu(): void {
    showActionMenu({
      title: name,
      actions: [
        { label: translateCommon('rename'), icon: 'pencil', onPress: promptName },
        { label: translate('changeType'), icon: TYPE_ICONS[type], onPress: showTypeMenu },
        {
          label: translateCommon('delete'),
          icon: 'trash',
          isDestructive: true,
          onPress: removeVariable,
        },
      ],
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <AppText variant="mono" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {translate(type)}
        </AppText>
      </View>
      <View style={type !== 'bool' && styles.fill}>
        <InitialValueControl variable={variable} onChange={changeValue} />
      </View>
      <IconButton
        icon="ellipsis-vertical"
        color="mutedText"
        accessibilityLabel={translate('options', { name })}
        onPress={showMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  menuButton: { marginEnd: -12 },
});
