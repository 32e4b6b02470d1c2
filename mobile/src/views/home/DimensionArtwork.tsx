import type { Dimension } from '@glowsmith/engine/project/primitives';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '~/theme/ThemeContext';

const LINE_OFFSETS = Array.from({ length: 21 }, (_, index) => index * 16);
const FLAT_GRID = LINE_OFFSETS.map((offset) => `M${offset} 0v200M0 ${offset + 4}h320`).join('');
const ISOMETRIC_GRID = LINE_OFFSETS.map(
  (offset) => `M0 ${offset * 1.5 - 172}l320 160M320 ${offset * 1.5 - 172}l-320 160`,
).join('');

/** An empty 2D or 3D stage, for a project that has no rendered thumbnail. Fills its parent. */
export function DimensionArtwork({ dimension }: { dimension: Dimension }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={320} height={200} fill={colors.selectedFill} />
      <Path
        d={dimension === '2d' ? FLAT_GRID : ISOMETRIC_GRID}
        stroke={colors.outline}
        strokeOpacity={0.4}
      />
      <G
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill={colors.accent}
        fillOpacity={0.14}
      >
        {dimension === '2d' ? (
          <>
            <Rect x={128} y={68} width={64} height={64} rx={10} />
            <Path d="M160 100V46m-7 7 7-7 7 7M160 100h56m-7-7 7 7-7 7" fill="none" />
          </>
        ) : (
          <Path d="M160 52l48 24v48l-48 24-48-24V76zM160 100l48-24M160 100v48M160 100l-48-24" />
        )}
      </G>
    </Svg>
  );
}
