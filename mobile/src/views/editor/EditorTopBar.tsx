import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { memo, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { Banner } from '~/components/Banner';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { editorShellMessages } from '~/locales/editorShell';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { AssistantButton } from '~/views/assistant/AssistantButton';
import { PlayButton } from '~/views/play/PlayButton';

interface EditorTopBarProps {
  title: string;
  /** Defaults to the project's name and its save state. */
  subtitle?: string;
  /** Makes the title a button that opens a switcher. */
  onTitlePress?(): void;
  /** Defaults to closing the project. */
  onBack?(): void;
}

function SaveStatus(): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(editorShellMessages);
  const session = useProjectSession();
  const saveState = useSyncExternalStore(session.subscribeToSaveState, () => session.saveState);
  return (
    <>
      <AppText isDense variant="caption" color="mutedText">
        ·
      </AppText>
      <AppText
        isDense
        variant="caption"
        color={saveState === 'failed' ? 'error' : 'mutedText'}
        numberOfLines={1}
        style={styles.saveState}
      >
        {translate(saveState)}
      </AppText>
    </>
  );
}

function HistoryButton({ action }: { action: 'undo' | 'redo' }): ReactElement {
  const translate = useTranslator(commonMessages);
  const { history } = useProjectSession();
  const isEnabled = useSyncExternalStore(history.subscribe, () =>
    action === 'undo' ? history.canUndo : history.canRedo,
  );
  return (
    <IconButton
      icon={`${action}-2`}
      accessibilityLabel={translate(action)}
      isDisabled={!isEnabled}
      onPress={() => history[action]()}
    />
  );
}

const EditorActions = memo(function EditorActions(): ReactElement {
  return (
    <>
      <HistoryButton action="undo" />
      <HistoryButton action="redo" />
      <AssistantButton />
      <PlayButton />
    </>
  );
});

/** Each tab renders its own top bar, so that a side panel can reach the top of the screen. */
export function EditorTopBar({
  title,
  subtitle,
  onTitlePress,
  onBack,
}: EditorTopBarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(editorShellMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const { showError } = useToast();
  const session = useProjectSession();
  const projectName = useProjectSelector((reader) => reader.getProject().name);
  const hasSaveFailed = useSyncExternalStore(
    session.subscribeToSaveState,
    () => session.saveState === 'failed',
  );

  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          isDense
          variant="heading"
          role="heading"
          numberOfLines={1}
          style={styles.shrinking}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon name="chevron-down" size={16} />}
      </View>
      <View style={styles.subtitleRow}>
        <AppText
          isDense
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          style={styles.shrinking}
        >
          {subtitle ?? projectName}
        </AppText>
        {subtitle === undefined && <SaveStatus />}
      </View>
    </>
  );

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={translateCommon('back')}
          onPress={onBack ?? navigation.goBack}
        />
        {onTitlePress ? (
          <Touchable
            accessibilityLabel={title}
            onPress={() => onTitlePress()}
            style={styles.titles}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        <EditorActions />
      </View>
      {hasSaveFailed && (
        <View style={styles.notice}>
          <Banner
            tone="error"
            message={translate('saveFailedNotice')}
            action={{
              label: translateCommon('retry'),
              onPress: () => session.save().catch(showError),
            }}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    zIndex: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingEnd: 10 },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  subtitleRow: { flexDirection: 'row', gap: 3, marginTop: -2 },
  shrinking: { flexShrink: 1 },
  saveState: { flexShrink: 0 },
  notice: { padding: 8, paddingTop: 0 },
}));
