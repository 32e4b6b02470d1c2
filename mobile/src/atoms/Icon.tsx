import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';

import { useIsRightToLeft } from './DirectionView';
import type { IconName } from './iconPaths';
import { getIconPathData } from './iconPaths';

export type { IconName } from './iconPaths';
export { toIconName } from './iconPaths';

const MIRRORED_ICON_NAMES = new Set<IconName>([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'undo-2',
  'redo-2',
  'send-horizontal',
  'log-in',
  'log-out',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal color that replaces `color`, for icons on blocks or game art. */
  tint?: string;
  isFilled?: boolean;
}

/** A decorative Lucide outline. Icons that point along the reading direction mirror in Arabic. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  tint,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && MIRRORED_ICON_NAMES.has(name);
  const stroke = tint ?? colors[color];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={stroke}
      fill={isFilled ? stroke : 'none'}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={isMirrored ? styles.mirroredIcon : styles.icon}
    >
      {/* Each shape is a native view, so the outline is one path. */}
      <Path d={getIconPathData(name)} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  mirroredIcon: { flexShrink: 0, transform: [{ scaleX: -1 }] },
});
