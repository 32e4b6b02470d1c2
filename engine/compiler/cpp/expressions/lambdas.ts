import { captureValue, createAssignment, createSequence, readField } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createClassSymbol, finishClass } from '../declarations/classes';
import { bindFunctionBody } from '../declarations/functionBodies';
import { addFunction } from '../declarations/functions';
import { allocateObject } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { findUnqualified } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createValue, createNamedConstant } from '../model/operands';
import { createFunctionSymbol, hasReceiver, listOverloads } from '../model/symbols';
import { createReferenceType, decayType, setConst } from '../model/types';
import type { ExpressionOf, LambdaCapture } from '../syntax/syntaxTree';
import { createName } from '../syntax/syntaxTree';
import { expandPack, findPack } from '../templates/packs';
import { bindExpression } from './bindExpression';
import { initialize } from './initialization';
import { bindName, getSelf } from './names';
import type { NameSymbol } from '../model/symbols';
import { enterScope } from '../model/Compilation';
import { buildFromParts } from './lifetimes';

/** Adds the local variables that the body names, and `this` if it names a member. */
function listCaptures(
  context: Context,
  { token, defaultCapture, captures, names }: ExpressionOf<'lambda'>,
): LambdaCapture[] {
  const capturesByName = new Map(captures.map((capture) => [capture.name.text, capture]));
  for (const text of defaultCapture ? names : []) {
    const symbol = findUnqualified(context, text);
    const usesThis =
      !!context.self &&
      (text === 'this' || symbol?.kind === 'field' || listOverloads(symbol).some(hasReceiver));
    const variable = symbol?.kind === 'pack' ? symbol.items[0] : symbol;
    const isLocal =
      variable?.kind === 'value' &&
      variable.frame === context.frame &&
      variable.getOperand().code.kind !== 'constant';
    const name = usesThis ? 'this' : text;
    if ((usesThis || isLocal) && !capturesByName.has(name))
      capturesByName.set(name, {
        name: { ...token, text: name },
        isByReference: defaultCapture === '&',
      });
  }
  return [...capturesByName.values()];
}

function bindCaptured(context: Context, { name, value }: LambdaCapture): Operand {
  if (name.text !== 'this')
    return value ? bindExpression(context, value) : bindName(context, createName(name));
  context.frame.exposesThis = true;
  return getSelf(context);
}

/** A local constant is not a field of the closure, but its copy under `[=]` has an address of its own. */
function copyConstants(context: Context, node: ExpressionOf<'lambda'>): [string, NameSymbol][] {
  return (node.defaultCapture === '=' ? node.names : []).flatMap((name): [string, NameSymbol][] => {
    const symbol = findUnqualified(context, name);
    if (symbol?.kind !== 'value' || symbol.frame !== context.frame) return [];
    const { type, code } = symbol.getOperand();
    if (code.kind !== 'constant') return [];
    const copy = createNamedConstant(type, code.value);
    return [[name, { ...symbol, getOperand: () => copy }]];
  });
}

export function bindLambda(context: Context, node: ExpressionOf<'lambda'>): Operand {
  const { compilation } = context;
  const closure = createClassSymbol(
    '(lambda)',
    `(lambda)#${compilation.createId()}`,
    enterScope(context, copyConstants(context, node)).scope,
  );
  const membership = { owner: closure, access: 'public' } as const;
  const values = listCaptures(context, node).flatMap((capture) => {
    const { name, isByReference, value } = capture;
    const pack = value ? undefined : findPack(context.scope, name.text);
    const operands = pack
      ? expandPack(context, [name.text]).map((inner) => bindCaptured(inner, capture))
      : [bindCaptured(context, capture)];
    return operands.map((operand) => {
      const type =
        (name.text === 'this' && !capture.copiesObject) || isByReference
          ? createReferenceType(operand.type)
          : value
            ? decayType(operand.type)
            : setConst(operand.type, false);
      closure.fields.push({
        kind: 'field',
        token: name,
        name: name.text,
        type,
        member: {},
        membership,
        isPackElement: !!pack,
        isVolatile: operand.isVolatile && (isByReference || !value),
      });
      return initialize(context, type, [{ ...operand, isVolatile: false }], 'direct');
    });
  });
  closure.captures = closure.fields;

  const callOperator = createFunctionSymbol(node.function, closure.scope, membership);
  callOperator.definition = {
    node: node.function,
    scope: closure.scope,
    parameters: node.templateParameters,
  };
  if (node.templateParameters.length > 0)
    callOperator.template = { parameters: node.templateParameters, instances: new Map() };
  addFunction({ ...context, scope: closure.scope }, callOperator);
  finishClass(context, closure);
  if (!callOperator.template) bindFunctionBody(context, callOperator);

  const effects: Expression[] = [];
  const object = captureValue(allocateObject(context, closure), effects);
  const code = buildFromParts(context, (guardPart) => {
    const assignments = closure.fields.map(({ type, member }, index) =>
      createAssignment(readField(object, member), guardPart(type, values[index])),
    );
    return createSequence([...effects, ...assignments], object);
  });
  return createValue(closure.type, code);
}
