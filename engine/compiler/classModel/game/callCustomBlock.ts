import { callFunction, NULL, readField } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { SharedFunction } from '../../languageFrontEnd';
import type { Binder } from '../binding/Binder';
import type { MethodSymbol } from '../symbols/members';
import { derivesFrom } from '../symbols/typeRelations';
import { exportValue, importValue } from './gameplayValues';

/** Calls the block that a prelude method stands for. It runs as the element of the calling script. */
export function callCustomBlock(
  binder: Binder,
  block: SharedFunction,
  method: MethodSymbol,
  values: Expression[],
): Expression {
  const { thisValue } = binder.environment;
  const script = binder.getRole('script').definition;
  const element =
    thisValue && derivesFrom(binder.enclosingType, script)
      ? readField(thisValue.code, script.members.fields[0].member)
      : NULL;
  const call = callFunction(
    block.target,
    element,
    ...values.map((value, index) => exportValue(binder, value, method.parameters[index].type)),
  );
  return importValue(binder, call, method.returnType);
}
