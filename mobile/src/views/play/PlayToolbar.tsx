import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { playMessages } from '~/locales/play';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { CountBadge } from './CountBadge';
import type { DebugTab } from './DebugPanel';
import { usePlayTest, usePlayTestState } from './PlayTestContext';
import { TOOLBAR_MARGIN } from './toolbarPlacement';
import { usePlayActions } from './usePlayActions';
import { useToolbarPlacement } from './useToolbarPlacement';

interface PlayToolbarProps {
  debugTab: DebugTab | null;
  onDebugTabChange(tab: DebugTab | null): void;
}

/** While it would cover a widget of the game, one button in a free position stands for it. */
export function PlayToolbar({ debugTab, onDebugTabChange }: PlayToolbarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(playMessages);
  const translateCommon = useTranslator(commonMessages);
  const playTest = usePlayTest();
  const { restartGame, showPlayMenu } = usePlayActions();
  const isRunning = usePlayTestState(({ phase }) => phase === 'running');
  const { isPaused, showsColliders } = usePlayTestState((state) => state.debugOptions);
  const logRowCount = usePlayTestState(({ logRows }) => logRows.length);
  const hasError = usePlayTestState(({ lastError }) => lastError !== null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isPinned, setIsPinned] = useState(false);
  const { handleOffset, showsFrameRate } = useToolbarPlacement();
  const isInUse = isExpanded || isPaused || debugTab !== null;
  const logBadge = logRowCount > 0 && (
    <CountBadge count={logRowCount} color={hasError ? 'error' : 'accent'} />
  );
  const toggleTab = (tab: DebugTab) => onDebugTabChange(debugTab === tab ? null : tab);

  function togglePause(): void {
    playTest.setDebugOptions({ isPaused: !isPaused });
    if (!isPaused) setIsExpanded(true);
  }

  if (handleOffset && !isPinned && !isInUse) {
    const transform = [{ translateX: handleOffset.x }, { translateY: handleOffset.y }];
    return (
      <View role="toolbar" style={styles.toolbar}>
        <View style={[styles.bar, { transform }]}>
          <IconButton
            icon="chevron-down"
            color="accent"
            accessibilityLabel={translate('showToolbar')}
            onPress={() => setIsPinned(true)}
          />
          {logBadge}
        </View>
      </View>
    );
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <View style={styles.bar}>
        <IconButton
          icon="circle-stop"
          color="error"
          accessibilityLabel={translate('stop')}
          onPress={() => playTest.stopGame()}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          accessibilityLabel={translate(isPaused ? 'resume' : 'pause')}
          isSelected={isPaused && isRunning}
          isDisabled={!isRunning}
          onPress={togglePause}
        />
        <View>
          <IconButton
            icon="scroll-text"
            accessibilityLabel={translate('log')}
            isSelected={debugTab === 'log'}
            onPress={() => toggleTab('log')}
          />
          {logBadge}
        </View>
        <IconButton
          icon="bug"
          accessibilityLabel={translate('tools')}
          isSelected={isExpanded && isRunning}
          isDisabled={!isRunning}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {handleOffset && !isInUse && (
          <IconButton
            icon="chevron-up"
            accessibilityLabel={translate('hideToolbar')}
            onPress={() => setIsPinned(false)}
          />
        )}
      </View>
      {isExpanded && isRunning && (
        <View style={styles.bar}>
          <IconButton
            icon="rotate-ccw"
            accessibilityLabel={translate('restart')}
            onPress={restartGame}
          />
          <IconButton
            icon="step-forward"
            accessibilityLabel={translate('step')}
            onPress={() => playTest.stepGame()}
          />
          <IconButton
            icon="variable"
            accessibilityLabel={translate('variables')}
            isSelected={debugTab === 'variables'}
            onPress={() => toggleTab('variables')}
          />
          <IconButton
            icon="square-dashed"
            accessibilityLabel={translate('colliders')}
            isSelected={showsColliders}
            onPress={() => playTest.setDebugOptions({ showsColliders: !showsColliders })}
          />
          <IconButton
            icon="ellipsis"
            accessibilityLabel={translateCommon('moreActions')}
            onPress={showPlayMenu}
          />
        </View>
      )}
      {isRunning && (showsFrameRate || isInUse) && <FrameRate />}
    </View>
  );
}

function FrameRate(): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslator(playMessages);
  const rate = usePlayTestState((state) => state.framesPerSecond);
  const isPaused = usePlayTestState(({ debugOptions }) => debugOptions.isPaused);
  if (rate === null) return null;
  return (
    <View style={styles.frameRate}>
      <AppText variant="captionStrong" color={isPaused ? 'warning' : 'accent'} align="center">
        {isPaused ? translate('paused') : translate('frameRate', { rate })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    marginTop: TOOLBAR_MARGIN,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    gap: 2,
    padding: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: `${colors.sheet}EB`,
  },
  frameRate: {
    minWidth: 60,
    paddingHorizontal: 8,
    borderRadius: RADII.small,
    backgroundColor: `${colors.sheet}EB`,
    pointerEvents: 'none',
  },
}));
