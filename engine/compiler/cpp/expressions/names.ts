import { NULL, createSequence } from '../../ir/builders';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import {
  applyTemplateArguments,
  checkAccess,
  failUnknownName,
  findMember,
  findName,
  getTypeScope,
  resolveQualifiers,
} from '../model/lookup';
import type { Operand } from '../model/operands';
import {
  createLvalue,
  createValue,
  createVariableOperand,
  hasSideEffects,
} from '../model/operands';
import type { ClassSymbol, FieldSymbol, NameSymbol, FunctionSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import { formatType, setConst } from '../model/types';
import type { ExpressionOf, Name } from '../syntax/syntaxTree';
import { isQualified } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { resolveTemplateArguments } from '../templates/instantiation';
import { bindExpression } from './bindExpression';
import { findBaseDistance } from './conversions';
import { materialize } from './lifetimes';
import { findOperatorCall } from './operators';
import { decayOperand, dereferencePointer } from './pointers';
import { rejectVolatileObject } from './volatileOperands';
import { readMember } from '../declarations/unions';
import type { CppToken } from '../syntax/tokens';

const MAX_ARROW_CHAIN_LENGTH = 16;

export function getFieldOperand(object: Operand, field: FieldSymbol): Operand {
  const { type, node, bitWidth } = field;
  const isConst = type.isConst || (object.type.isConst && !node?.specifiers.has('mutable'));
  const operand = {
    ...createVariableOperand(setConst(type, isConst), readMember(object.code, field)),
    bitWidth,
    isVolatile: field.isVolatile || node?.specifiers.has('volatile'),
    declaredType: type,
  };
  return type.kind === 'reference' || object.category === 'lvalue'
    ? operand
    : { ...operand, category: 'xvalue' };
}

export function findDeclaredType(context: Context, name: Name): Type | undefined {
  const symbol = findName(context, name);
  return symbol?.kind === 'field'
    ? symbol.type
    : symbol?.kind === 'value'
      ? symbol.declaredType
      : undefined;
}

function findImplicitObject(context: Context, owner: ClassSymbol | undefined): Operand | null {
  return context.self && owner && findBaseDistance(context, context.self.type, owner.type) !== null
    ? context.self
    : null;
}

/** Outside a class, a member of its private or protected base is not accessible. */
function checkInheritance(
  context: Context,
  name: string,
  derived: ClassSymbol,
  owner: ClassSymbol | undefined,
): void {
  const base =
    owner && derived.bases.find(({ symbol }) => symbol === owner || symbol.ancestors.has(owner));
  if (base && !derived.scope.symbols.has(name))
    checkAccess(context, name, { owner: derived, access: base.access });
}

/** A template's body is bound later than it is written, but sees no function that is declared after `use`. */
export function listVisibleFunctions(functions: FunctionSymbol[], use: CppToken): FunctionSymbol[] {
  if (isPreludeToken(use)) return functions;
  const earlier = functions.filter(
    ({ membership, node, isHiddenFriend }) =>
      !isHiddenFriend &&
      (membership || node.token.file !== use.file || node.token.start <= use.start),
  );
  return earlier.length > 0 ? earlier : functions;
}

/** Without an `object`, a member belongs to `*this`. */
export function bindSymbol(
  context: Context,
  found: NameSymbol,
  name: Name,
  object?: Operand,
): Operand {
  const { text, templateArguments } = name.last;
  const symbol = applyTemplateArguments(context, found, name.last);
  if (symbol.kind === 'overloads') {
    const functions = listVisibleFunctions(symbol.functions, name.last.token);
    // All conversion functions share one name, so the type after `operator` selects none of them.
    if (name.last.conversionType && functions.some(({ template }) => template))
      failUnsupported(context, 'object.operator T()');
    const receiver = object ?? findImplicitObject(context, functions[0].membership?.owner);
    return createValue(
      {
        kind: 'overloads',
        key: '',
        name: text,
        functions,
        receiver,
        isQualified: isQualified(name),
        templateArguments:
          templateArguments && resolveTemplateArguments(context, templateArguments),
      },
      NULL,
    );
  }
  if (!isPreludeToken(name.last.token)) checkAccess(context, text, symbol.membership);
  if (symbol.kind === 'field') {
    const { owner } = symbol.membership;
    const holder =
      object ??
      findImplicitObject(context, owner) ??
      (context.isUnevaluated
        ? createLvalue(owner.type, NULL)
        : fail(context, 'instanceRequired', { name: text }));
    return rejectVolatileObject(context, getFieldOperand(materialize(context, holder), symbol));
  }
  if (symbol.kind !== 'value') fail(context, 'notAValue', { name: text });
  const operand = symbol.isVolatile
    ? rejectVolatileObject(context, { ...symbol.getOperand(), isVolatile: true })
    : symbol.getOperand();
  if (
    symbol.frame &&
    symbol.frame !== context.frame &&
    operand.code.kind !== 'constant' &&
    !context.isUnevaluated
  )
    fail(context, 'cppNotCaptured', { name: text });
  return object && hasSideEffects(object.code)
    ? { ...operand, code: createSequence([materialize(context, object).code], operand.code) }
    : operand;
}

export function bindName(context: Context, name: Name): Operand {
  return bindSymbol(
    context,
    findName(context, name) ?? failUnknownName(context, name, 'unknownName'),
    name,
  );
}

export function getSelf(context: Context): Operand {
  return context.self ?? fail(context, 'misplacedKeyword', { keyword: 'this' });
}

function bindObject(context: Context, { object: node, isArrow }: ExpressionOf<'member'>): Operand {
  if (node.kind === 'this' && isArrow) return getSelf(context);
  let object = bindExpression(context, node);
  if (!isArrow) return object;
  for (let count = 0; object.type.kind === 'class' && count < MAX_ARROW_CHAIN_LENGTH; count++)
    object =
      findOperatorCall(context, '->', [object]) ??
      fail(context, 'invalidOperands', { operator: '->', types: formatType(object.type) });
  const { type, code } = decayOperand(object);
  return type.kind === 'pointer'
    ? dereferencePointer(context, type, code)
    : fail(context, 'invalidOperands', { operator: '->', types: formatType(type) });
}

export function bindMemberOf(context: Context, object: Operand, name: Name): Operand {
  const { type } = object;
  const { text } = name.last;
  if (type.kind === 'pointer') fail(context, 'cppArrowRequired', { name: text });
  if (type.kind !== 'class') fail(context, 'unknownMember', { type: formatType(type), name: text });
  const classScope = getTypeScope(context, type);
  const symbol =
    findMember(
      context,
      resolveQualifiers({ ...context, scope: classScope }, name) ?? classScope,
      text,
    ) ?? fail(context, 'unknownMember', { type: formatType(type), name: text });
  checkInheritance(
    context,
    text,
    type.symbol,
    (symbol.kind === 'overloads' ? symbol.functions[0] : symbol).membership?.owner,
  );
  return bindSymbol(context, symbol, name, object);
}

export function bindMember(context: Context, node: ExpressionOf<'member'>): Operand {
  return bindMemberOf(context, bindObject(context, node), node.name);
}
