import type { Context } from '../model/Compilation';
import { failUnsupported } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { hasIdentity } from '../model/types';

// Types do not record `volatile`, so a `volatile` variable can only be read and written.

/** Returns `operand`, or reports `construct` as unsupported if it is `volatile`. */
export function rejectVolatile(context: Context, operand: Operand, construct: string): Operand {
  return operand.isVolatile ? failUnsupported(context, construct) : operand;
}

/** The elements and members of a `volatile` array or object would be `volatile` too. */
export function rejectVolatileObject(context: Context, operand: Operand): Operand {
  return hasIdentity(operand.type)
    ? rejectVolatile(context, operand, 'A volatile array or object')
    : operand;
}
