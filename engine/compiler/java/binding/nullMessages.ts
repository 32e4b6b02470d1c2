import type { Binder } from '../../classModel/binding/Binder';
import type { Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import type { MethodSymbol } from '../../classModel/symbols/members';
import type { Type } from '../../classModel/symbols/types';
import { hasRole, isPrimitive } from '../../classModel/symbols/types';
import type {
  ExpressionSyntax,
  Identifier,
  StatementSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import { CONSTRUCTOR_NAME } from '../../classModel/syntaxTree';
import { createConstant } from '../../ir/builders';
import { createLogical } from '../../ir/operations';
import { getFileIndex } from '../syntax/javaNodes';

// The JVM words the message of a null dereference from the bytecode. It is reproduced for the
// textbook case, a local variable that starts as null. Reading any other one stops the script.

/** NaN for `var`, whose size the syntax does not tell. */
function countSlots(type: TypeSyntax | null): number {
  const name = type?.kind === 'name' ? type.name.text : '';
  return name === 'var' ? NaN : name === 'long' || name === 'double' ? 2 : 1;
}

/** Returns NaN unless only blocks and try bodies, which have no hidden variables, are around `name`. */
function findSlot(
  statements: readonly StatementSyntax[],
  name: Identifier,
  firstSlot: number,
): number {
  let slot = firstSlot;
  for (const statement of statements) {
    for (const variable of statement.kind === 'local' ? statement.variables : []) {
      if (variable.name === name) return slot;
      slot += countSlots(variable.type);
    }
    const body = statement.kind === 'try' ? statement.body : statement;
    if (body.kind === 'block' && body.start < name.start && name.start < body.end)
      return findSlot(body.statements, name, slot);
  }
  return NaN;
}

function findNullVariableSlot(binder: Binder, syntax: ExpressionSyntax): number {
  const { method } = binder.environment;
  const local = syntax.kind === 'name' && binder.scope.find(syntax.name.text);
  if (!local || !method || method.name === CONSTRUCTOR_NAME || binder.context.isLibrary) return NaN;
  const { file } = binder.context;
  const { body, parameters, start } = method.syntax;
  const initializer = getFileIndex(file).initializers.get(local.name);
  const startsAsNull = initializer?.kind === 'literal' && initializer.role === 'null';
  if (!startsAsNull || local.declaringFunction !== binder.state || !Array.isArray(body)) return NaN;
  // A pattern variable can take a slot too.
  if (file.source.slice(start, local.name.start).includes('instanceof')) return NaN;
  const firstSlot = parameters.reduce(
    (sum, { type }) => sum + countSlots(type),
    Number(!method.isStatic),
  );
  return findSlot(body, local.name, firstSlot);
}

function formatErasedType(binder: Binder, type: Type): string {
  if (type.kind === 'array') return `${formatErasedType(binder, type.element)}[]`;
  if (type.kind === 'parameter' && type.bounds.length > 0)
    return formatErasedType(binder, type.bounds[0]);
  if (type.kind !== 'named') return 'Object';
  if (isPrimitive(type)) return type.definition.name;
  return binder.dialect.getRuntimeTypeName(type).replace(/^java\.lang\.(?=String$|Object$)/, '');
}

/** Returns null for a library method whose signature can differ from the JVM's. */
export function describeCall(
  binder: Binder,
  receiverType: Type,
  method: MethodSymbol,
): string | null {
  if (method.isStatic || receiverType.kind !== 'named') return null;
  const isOfObject = method.owner.role === 'object';
  const isUncertain = isOfObject
    ? receiverType.definition.isLibrary && !hasRole(receiverType, 'object')
    : method.context.isLibrary && method.parameters.length > 0 && !hasRole(receiverType, 'string');
  if (isUncertain) return null;
  const owner = isOfObject ? 'Object' : formatErasedType(binder, receiverType);
  const parameters = method.parameters.map(({ type }) => formatErasedType(binder, type));
  return `invoke "${owner}.${method.name}(${parameters.join(', ')})"`;
}

/** Returns `value`, the value of `syntax`, with a null check whose message names `action` if it can. */
export function addNullMessage(
  binder: Binder,
  value: Value,
  syntax: ExpressionSyntax,
  describeAction: () => string | null,
): Value {
  const slot = findNullVariableSlot(binder, syntax);
  const action = !Number.isNaN(slot) && describeAction();
  if (!action) return value;
  const message = createConstant(`Cannot ${action} because "<local${slot}>" is null`);
  const failure = binder.callHelper(
    'throwNullPointer',
    [],
    [createValue(binder.getRole('string'), message)],
    syntax,
  );
  return createValue(value.type, createLogical('??', value.code, failure.code));
}
