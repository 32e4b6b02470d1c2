import type {
  ResolvedSlot,
  SlotAddress,
} from '@glowsmith/engine/blocks/expressions/expressionDraft';

import type { TouchableProps } from '~/atoms/Touchable';

/** Makes the slots of a sentence pressable. A sentence without it is a picture. */
export interface SlotInteraction {
  onSlotPress(slot: ResolvedSlot): void;
  /** Lets a long press on a slot drag the whole block. */
  holdProps?: Pick<TouchableProps, 'onLongPress' | 'onPressOut' | 'delayLongPress'>;
  focus?: SlotAddress;
  /** Replaces the focused slot's text while a number is typed, as in `-0.`. */
  focusText?: string | null;
}
