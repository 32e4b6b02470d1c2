import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { useIsRightToLeft } from '~/atoms/DirectionView';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useAnimatedNumber } from '~/theme/motion';

interface SectionCardProps {
  title: string;
  icon: IconName;
  /** Controls in the header, such as a switch or a menu button. */
  trailing?: ReactNode;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** A card whose header collapses it. Collapsed children are not mounted. */
export function SectionCard({
  title,
  icon,
  trailing,
  isInitiallyExpanded = true,
  children,
}: SectionCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const collapsedDegrees = useIsRightToLeft() ? 90 : -90;
  const degrees = useAnimatedNumber(isExpanded ? 0 : collapsedDegrees);
  const chevronStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Card isFlush>
      <View style={styles.header}>
        <Touchable
          accessibilityLabel={title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Icon name={icon} size={18} color="accent" />
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <Animated.View style={chevronStyle}>
            <Icon name="chevron-down" size={18} color="mutedText" />
          </Animated.View>
        </Touchable>
        {trailing}
      </View>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  title: { flex: 1, fontSize: 14 },
  content: { gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
});
