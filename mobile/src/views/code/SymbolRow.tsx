import type { EditorCommand } from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { useIsKeyboardVisible } from '~/views/editor/useIsKeyboardVisible';

const COMMAND_ICONS = {
  indent: 'arrow-right-to-line',
  outdent: 'arrow-left-to-line',
  moveLeft: 'move-left',
  moveRight: 'move-right',
  complete: 'lightbulb',
  toggleComment: 'message-square-code',
} satisfies Partial<Record<EditorCommand, IconName>>;
type KeyCommand = keyof typeof COMMAND_ICONS;

/** Commands and symbols, the most used first. */
const KEYS = [
  'indent',
  ...'{}();=".',
  'moveLeft',
  'moveRight',
  ...',<>[]+-*/!&|',
  'complete',
  'toggleComment',
  'outdent',
  ...":_'?%#$@\\^~",
];

function isCommand(key: string): key is KeyCommand {
  return key in COMMAND_ICONS;
}

interface SymbolRowProps {
  onTypeText(text: string): void;
  onRunCommand(command: EditorCommand): void;
}

/** The keys that code needs and a phone's keyboard hides: one scrolling row, or a grid in landscape. */
export function SymbolRow({ onTypeText, onRunCommand }: SymbolRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(codeMessages);
  const isLandscape = useIsLandscape();
  const keys = KEYS.map((key) => (
    <Touchable
      key={key}
      accessibilityLabel={isCommand(key) ? translate(key) : key}
      onPress={() => (isCommand(key) ? onRunCommand(key) : onTypeText(key))}
      style={styles.key}
    >
      <View style={styles.keyCap}>
        {isCommand(key) ? (
          <Icon name={COMMAND_ICONS[key]} size={17} color="accent" />
        ) : (
          <AppText isDense variant="mono" style={styles.symbol}>
            {key}
          </AppText>
        )}
      </View>
    </Touchable>
  ));
  const hideKeyboardButton = useIsKeyboardVisible() && (
    <IconButton
      icon="keyboard-off"
      color="mutedText"
      accessibilityLabel={translate('hideKeyboard')}
      onPress={() => onRunCommand('hideKeyboard')}
    />
  );

  return isLandscape ? (
    <DirectionView direction="ltr" style={styles.grid}>
      {hideKeyboardButton}
      {keys}
    </DirectionView>
  ) : (
    <DirectionView direction="ltr" style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.rowContent}
      >
        {keys}
      </ScrollView>
      {hideKeyboardButton}
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingVertical: 4 },
  rowContent: { paddingHorizontal: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6, paddingStart: 17 },
  key: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2.5 },
  keyCap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.raised,
  },
  symbol: { fontSize: 16, lineHeight: 22 },
}));
