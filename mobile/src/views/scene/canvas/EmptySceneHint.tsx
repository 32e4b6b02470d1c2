import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { useAddSheet } from '../add/useAddSheet';
import { useSceneEditor } from '../SceneWorkspace';

export function EmptySceneHint({ coveredHeight }: { coveredHeight: number }): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslator(sceneMessages);
  const showAddSheet = useAddSheet();
  const { containerId, dimension } = useSceneEditor();
  if (useProjectSelector((reader) => reader.listChildIds(containerId).length > 0)) return null;
  return (
    <View style={[styles.layer, { bottom: coveredHeight }]}>
      <View style={styles.card}>
        <AppText variant="heading" role="heading" align="center">
          {translate('emptySceneTitle')}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {translate(dimension === '2d' ? 'emptySceneMessage2d' : 'emptySceneMessage')}
        </AppText>
        <Button
          variant="filled"
          icon="plus"
          label={translate('addFirstElement')}
          onPress={showAddSheet}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: 270,
    gap: 2,
    padding: 16,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: `${colors.sheet}F2`,
    boxShadow: elevation,
  },
  button: { marginTop: 10 },
}));
