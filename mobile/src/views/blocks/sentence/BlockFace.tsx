import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import { resolveDeclaration } from '@glowsmith/engine/blocks/declarations/blockCatalog';
import type { Block } from '@glowsmith/engine/project/records/blocks';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { Icon, toIconName } from '~/atoms/Icon';
import { BLOCK_COLORS } from '~/theme/theme';

import { BLOCK_RADIUS, getBlockColor } from '../blockAppearance';
import { BlockSentence } from './BlockSentence';
import type { SlotInteraction } from './SlotInteraction';

interface BlockFaceProps {
  scope: BlockScope;
  block: Block;
  interaction?: SlotInteraction;
  /** Lies behind the sentence, for the control that selects the block. */
  background?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One block without its children: a coloured surface with an icon and a sentence. */
export function BlockFace({
  scope,
  block,
  interaction,
  background,
  trailing,
  footer,
  style,
}: BlockFaceProps): ReactElement {
  const declaration = resolveDeclaration(scope.reader, block);
  return (
    <View
      style={[
        styles.face,
        declaration?.shape === 'expression' && styles.expressionFace,
        { backgroundColor: getBlockColor(declaration) },
        style,
      ]}
    >
      {background}
      <View style={styles.line}>
        <View style={styles.icon}>
          <Icon
            name={toIconName(declaration?.icon ?? 'blocks')}
            size={17}
            tint={BLOCK_COLORS.text}
          />
        </View>
        <BlockSentence scope={scope} block={block} interaction={interaction} />
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: BLOCK_RADIUS },
  expressionFace: { borderRadius: 24, paddingHorizontal: 14 },
  line: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    pointerEvents: 'box-none',
  },
  icon: { height: 44, alignSelf: 'flex-start', justifyContent: 'center', pointerEvents: 'none' },
});
