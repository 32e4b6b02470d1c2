import {
  doGroupsCollide,
  removeCollisionGroup,
  setCollisionGroupName,
  setGroupsCollide,
} from '@glowsmith/engine/project/edits/collisionGroupEdits';
import type { ProjectRecord } from '@glowsmith/engine/project/records/project';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { projectSettingsMessages } from '~/locales/projectSettings';
import { MIN_TOUCH_SIZE } from '~/theme/theme';

import { useNamedItemActions } from './useNamedItemActions';

/** One checkbox for each pair of groups. A column has the number of its group's row. */
export function CollisionMatrix({ project }: { project: ProjectRecord }): ReactElement {
  const translate = useTranslator(projectSettingsMessages);
  const applyEdit = useApplyEdit();
  const { showItemMenu } = useNamedItemActions();
  const names = project.collisionGroups;

  function showGroupMenu(index: number): void {
    showItemMenu(names[index], {
      rename: (transaction, name) => setCollisionGroupName(transaction, index, name),
      remove: index > 0 ? (transaction) => removeCollisionGroup(transaction, index) : undefined,
    });
  }

  function renderCell(row: number, column: number): ReactElement {
    const isChecked = doGroupsCollide(project, row, column);
    return (
      <Touchable
        key={column}
        role="checkbox"
        aria-checked={isChecked}
        accessibilityLabel={translate('collidesWith', { first: names[row], second: names[column] })}
        onPress={() =>
          applyEdit((transaction) => setGroupsCollide(transaction, row, column, !isChecked))
        }
        style={styles.cell}
      >
        <Icon
          name={isChecked ? 'square-check' : 'square'}
          size={22}
          color={isChecked ? 'accent' : 'mutedText'}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView horizontal>
      <View>
        <View style={[styles.row, styles.header]}>
          {names.map((name, index) => (
            <AppText
              key={name}
              variant="mono"
              color="mutedText"
              align="center"
              style={styles.columnNumber}
            >
              {index + 1}
            </AppText>
          ))}
        </View>
        {names.map((name, row) => (
          <View key={name} style={styles.row}>
            <Touchable
              accessibilityLabel={name}
              onPress={() => showGroupMenu(row)}
              style={[styles.row, styles.name]}
            >
              <AppText variant="mono" color="mutedText">
                {row + 1}
              </AppText>
              <AppText variant="label" numberOfLines={2} style={styles.nameText}>
                {name}
              </AppText>
            </Touchable>
            {names.slice(0, row + 1).map((_, column) => renderCell(row, column))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const NAME_WIDTH = 120;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingStart: NAME_WIDTH },
  columnNumber: { width: MIN_TOUCH_SIZE },
  name: { width: NAME_WIDTH, minHeight: MIN_TOUCH_SIZE, gap: 8 },
  nameText: { flex: 1 },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
