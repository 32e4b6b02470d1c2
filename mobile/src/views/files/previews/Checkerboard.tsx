import type { ReactElement, ReactNode } from 'react';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { createThemedStyles, useTheme } from '~/theme/ThemeContext';

const CELL_SIZE = 12;

/** Shows which pixels of its children are transparent. */
export function Checkerboard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const patternId = useId().replace(/\W/g, '');
  return (
    <View style={styles.board}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={2 * CELL_SIZE}
            height={2 * CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 0h${CELL_SIZE}v${2 * CELL_SIZE}h${CELL_SIZE}v-${CELL_SIZE}H0z`}
              fill={colors.mutedText}
              fillOpacity={0.1}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  board: { flex: 1, padding: 16, backgroundColor: colors.raised },
}));
