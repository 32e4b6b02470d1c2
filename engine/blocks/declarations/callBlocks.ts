import { z } from 'zod';

import type { ValueType } from '../../catalog/gameplayDeclarations';
import { ZERO_VECTOR } from '../../catalog/gameplay/functionGroups';
import type { SharedSignature } from '../../compiler/languageFrontEnd';
import type { Block, CustomBlockRecord } from '../../project/records/blocks';
import { findConstant } from '../blockTree';
import { toExpressionType } from '../valueTypes';
import type { BlockDeclaration, SlotDeclaration } from './BlockDeclaration';

/** `args.callee` is the custom block's id. The other arguments are keyed by parameter id. */
export const CUSTOM_CALL = 'callCustomBlock';
/** `args.callee` is a `SharedSignature`, so the block can be shown while the code does not compile. */
export const CODE_CALL = 'callCode';
/** The root that stands for a custom block's record in the editor. It is never stored. */
export const CUSTOM_DEFINITION = 'defineCustomBlock';

const DEFAULT_ARGUMENTS: Partial<Record<ValueType, SlotDeclaration['default']>> = {
  number: 0,
  integer: 0,
  any: 0,
  text: '',
  boolean: true,
  vector: ZERO_VECTOR,
  color: '#FFFFFF',
};

const valueTypeSchema = z.string() as z.ZodType<ValueType>;
const signatureSchema = z.object({
  name: z.string(),
  parameters: z.array(z.object({ name: z.string(), type: valueTypeSchema })),
  returns: valueTypeSchema.nullable(),
});

export function declareCustomCall({ params, returnType }: CustomBlockRecord): BlockDeclaration {
  return {
    key: CUSTOM_CALL,
    shape: 'action',
    category: 'custom',
    icon: 'blocks',
    slots: params.map(({ id, name, type }) => ({
      name: id,
      label: name,
      type,
      default: DEFAULT_ARGUMENTS[type],
    })),
    returns: returnType ?? undefined,
  };
}

export function declareCodeCall({ parameters, returns }: SharedSignature): BlockDeclaration {
  return {
    key: CODE_CALL,
    shape: 'action',
    category: 'custom',
    icon: 'code',
    slots: parameters.map(({ name, type }, index) => ({
      name: `argument${index}`,
      label: name,
      type,
      default: DEFAULT_ARGUMENTS[type],
    })),
    returns: returns ? toExpressionType(returns) : undefined,
  };
}

export function findCodeSignature(block: Block): SharedSignature | undefined {
  return signatureSchema.safeParse(findConstant(block, 'callee')).data;
}
