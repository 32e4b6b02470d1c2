import iconNodes from 'lucide-static/icon-nodes.json';
import type { ElementType, ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';

import type { ColorName } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';

import { useIsRightToLeft } from './DirectionView';

export type IconName = keyof typeof iconNodes;
type IconNode = [tagName: string, attributes: Record<string, string>];

const SHAPE_COMPONENTS: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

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

/** Narrows a name from a catalog declaration or a project file. An unknown name gives a square. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(iconNodes, name) ? (name as IconName) : 'square-dashed';
}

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
      color={stroke}
      stroke={stroke}
      fill={isFilled ? stroke : 'none'}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={isMirrored ? styles.mirroredIcon : styles.icon}
    >
      {(iconNodes[name] as unknown as IconNode[]).map(([tagName, attributes], index) => {
        const Shape = SHAPE_COMPONENTS[tagName];
        return <Shape key={index} {...attributes} />;
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  mirroredIcon: { flexShrink: 0, transform: [{ scaleX: -1 }] },
});
