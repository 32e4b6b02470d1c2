import type {
  GameplayCategory,
  ParameterDeclaration,
  ValueType,
} from '../../catalog/gameplayDeclarations';
import type { Dimension } from '../../project/primitives';
import type { VariableType } from '../../project/records/variable';

/** The type of an expression block. A reference, such as a tag, is `text`. */
export type ExpressionType =
  | 'number'
  | 'integer'
  | 'boolean'
  | 'text'
  | 'vector'
  | 'color'
  | 'element'
  | 'list'
  | 'elementList'
  | 'any';

/** `storable` takes whatever a local can hold, `local` names a local, and `localName` declares one. */
export type SlotType = ValueType | 'storable' | 'local' | 'localName';

/** The constant of an element slot that means the element whose script is running. */
export const SELF = 'self';

/** `custom` holds the creator's own blocks and code functions. */
export type BlockCategory = GameplayCategory | 'custom';

export interface SlotDeclaration extends Omit<ParameterDeclaration, 'type'> {
  type: SlotType;
  /** The slot takes no expression block. */
  isConstant?: boolean;
  /** Narrows a `variable` slot. */
  variableTypes?: readonly VariableType[];
  /** The name that a creator gave to a parameter. Other slots have translated names. */
  label?: string;
}

export interface BlockDeclaration {
  /** The `type` of a block, and the key of its sentence. */
  key: string;
  /** An `event` is the root of a script, and a `container` is a statement with children. */
  shape: 'event' | 'container' | 'action' | 'expression';
  category: BlockCategory;
  /** A Lucide icon name. */
  icon: string;
  slots: readonly SlotDeclaration[];
  /** Also set on an action that can fill a slot. Absent on an expression whose slots determine it. */
  returns?: ExpressionType;
  /** The locals that an event gives to its children. */
  payload?: readonly ParameterDeclaration[];
  dimension?: Dimension;
  behaviorKey?: string;
}

type BlockSignature = Partial<Omit<BlockDeclaration, 'key'>>;

/** Completes each signature with the fields that the group shares. */
export function declareBlocks<Key extends string>(
  sharedFields: Pick<BlockDeclaration, 'shape' | 'category' | 'icon'> & BlockSignature,
  signatures: Record<Key, BlockSignature>,
): (BlockDeclaration & { key: Key })[] {
  return Object.entries<BlockSignature>(signatures).map(([key, signature]) => ({
    key: key as Key,
    slots: [],
    ...sharedFields,
    ...signature,
  }));
}
