import {
  captureValue,
  createAssignment,
  createSequence,
  NULL,
  readField,
  TRUE,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { completeClass } from '../declarations/classes';
import { initializeFieldByDefault } from '../declarations/constructors';
import { getSignature } from '../declarations/functions';
import { allocateObject } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import { isStandardInstance } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createLvalue, createValue, getArrayStorage, getZero } from '../model/operands';
import type { ClassSymbol } from '../model/symbols';
import type { Type, TypeOf } from '../model/types';
import {
  createArrayType,
  findArrayLength,
  formatType,
  isFloating,
  removeReference,
  VOID,
} from '../model/types';
import type { Conversion } from './conversions';
import { findBaseDistance, findConversion, getStoredValue, RANKS } from './conversions';
import {
  emitConstruction,
  initialize,
  isCharacterLiteralFor,
  padArray,
  constructInPlace,
} from './initialization';
import { materialize, buildFromParts } from './lifetimes';
import type { Match } from './overloadResolution';
import { findBestOverload } from './overloadResolution';
import { storeMember } from '../declarations/unions';
import { mentionsName } from '../declarations/specialMembers';
import type { PartGuard } from './lifetimes';

/** Builds the code of an initialization that is known to be possible. */
type Plan = () => Expression;

export function createList(items: Operand[]): Operand {
  return createValue({ kind: 'list', key: '{}', items }, NULL);
}

export function isAggregate({
  constructors,
  fields,
  overriders,
  captures,
  bases,
}: ClassSymbol): boolean {
  const hasOnlyPublicFields = fields.every(({ membership }) => membership.access === 'public');
  return (
    constructors.every(({ node, inherited }) => !inherited && node.specifiers.has('default')) &&
    hasOnlyPublicFields &&
    overriders.size === 0 &&
    !captures &&
    bases.every(({ access, isVirtual }) => access === 'public' && !isVirtual)
  );
}

/** Takes the items for one element from `queue`. Without braces of its own, an aggregate takes several. */
function planElement(context: Context, type: Type, queue: Operand[]): Plan | null {
  const [item] = queue;
  if (isCharacterLiteralFor(type, item))
    return queue.shift() ? () => initialize(context, type, [item], 'copy') : null;
  const conversion = findConversion(context, item, type);
  if (conversion) {
    queue.shift();
    return () => getStoredValue(type, rejectNarrowing(context, item, type, conversion));
  }
  if (item.type.kind === 'list') return null;
  if (type.kind === 'array') return planArray(context, type, queue);
  const aggregate =
    type.kind === 'class' && type.symbol.fields.length > 0 && isAggregate(type.symbol)
      ? planAggregate(context, type.symbol, queue)
      : null;
  return aggregate && type.kind === 'class'
    ? () => aggregate(allocateObject(context, type.symbol))
    : null;
}

function rejectNarrowing(
  context: Context,
  item: Operand,
  type: Type,
  conversion: Conversion,
): Operand {
  const isNarrowing =
    isFloating(item.type) &&
    item.code.kind === 'constant' &&
    type.kind === 'arithmetic' &&
    !isFloating(type);
  if (isNarrowing)
    fail(context, 'castRequired', { from: formatType(item.type), to: formatType(type) });
  return conversion.apply();
}

function planElements(
  context: Context,
  elementType: Type,
  maximumCount: number,
  queue: Operand[],
): Plan[] | null {
  const plans: Plan[] = [];
  while (queue.length > 0 && plans.length < maximumCount) {
    const { length } = queue;
    const plan = planElement(context, elementType, queue);
    if (!plan || queue.length === length) return null;
    plans.push(plan);
  }
  return plans;
}

function planArray(context: Context, type: TypeOf<'array'>, queue: Operand[]): Plan | null {
  const plans = planElements(context, type.target, findArrayLength(type) ?? Infinity, queue);
  return (
    plans &&
    (() =>
      buildFromParts(context, (guardPart) =>
        padArray(
          context,
          type,
          {
            kind: 'arrayLiteral',
            storage: getArrayStorage(type.target),
            elements: plans.map((plan) => guardPart(type.target, plan())),
          },
          plans.length,
        ),
      ))
  );
}

/** The length that the items give to an array that is declared without one. */
export function countElements(
  context: Context,
  elementType: Type,
  items: readonly Operand[],
): number {
  return planElements(context, elementType, Infinity, [...items])?.length ?? items.length;
}

/** The result initializes the object that it is given, and returns it. */
export function planAggregate(
  context: Context,
  symbol: ClassSymbol,
  queue: Operand[],
): ((object: Expression) => Expression) | null {
  const steps: ((object: Expression, guardPart: PartGuard) => Expression)[] = [];
  for (const base of symbol.bases) {
    const isCopied =
      queue.length > 0 && findBaseDistance(context, queue[0].type, base.symbol.type) !== null;
    if (isCopied || !isAggregate(base.symbol)) {
      const operands = queue.splice(0, 1);
      const style = operands[0]?.type.kind === 'list' ? 'list' : 'direct';
      steps.push((object) => constructInPlace(context, base.symbol, operands, style, object, TRUE));
      continue;
    }
    const braced = queue[0]?.type.kind === 'list' ? queue.shift()?.type : null;
    const step = planAggregate(
      context,
      base.symbol,
      braced?.kind === 'list' ? [...braced.items] : queue,
    );
    if (!step) return null;
    steps.push(step);
  }
  // A list initializes one member of a union: the designated one, or else the first.
  const unionMember =
    queue[0] && symbol.unionMembers?.find(({ name }) => name === (queue[0].designator ?? name));
  for (const field of new Set(unionMember ? [...symbol.fields, unionMember] : symbol.fields)) {
    const isGiven =
      queue.length > 0 &&
      (symbol.unionMembers ? field === unionMember : !field.name.startsWith('(padding')) &&
      (queue[0].designator ?? field.name) === field.name;
    const plan = isGiven ? planElement(context, field.type, queue) : undefined;
    if (plan === null) return null;
    const bindValue = (object: Expression) =>
      plan?.() ??
      initializeFieldByDefault({ ...context, self: createLvalue(symbol.type, object) }, field);
    steps.push((object, guardPart) =>
      storeMember(object, field, guardPart(field.type, bindValue(object))),
    );
  }
  return (allocation) => {
    const effects: Expression[] = [];
    const object = captureValue(allocation, effects);
    return buildFromParts(context, (guardPart) =>
      createSequence([...effects, ...steps.map((step) => step(object, guardPart))], object),
    );
  };
}

/** Constructors that take an `initializer_list` are tried first. */
export function findListConstructor(
  context: Context,
  { constructors }: ClassSymbol,
  items: Operand[],
  allowsExplicit: boolean,
): Match | null {
  const candidates = constructors.filter(
    ({ node }) => allowsExplicit || items.length === 0 || !node.specifiers.has('explicit'),
  );
  const listCandidates = candidates.filter((symbol) => {
    const [first] = symbol.node.type.parameters;
    if (symbol.template) return !!first && mentionsName(first.type, 'initializer_list');
    return (
      !!first &&
      isStandardInstance(
        context,
        removeReference(getSignature(context, symbol).parameters[0] ?? VOID),
        'initializer_list',
      )
    );
  });
  const fromItems = () =>
    findBestOverload(
      context,
      items.length === 1
        ? candidates.filter(({ node }) => !node.specifiers.has('implicit'))
        : candidates,
      { operands: items, isLeftToRight: true },
    );
  const fromList = () =>
    findBestOverload(context, listCandidates, { operands: [createList(items)] });
  return items.length === 0 ? (fromItems() ?? fromList()) : (fromList() ?? fromItems());
}

function findInitializerListConversion(
  context: Context,
  items: Operand[],
  type: TypeOf<'class'>,
): Conversion | null {
  const [argument] = type.symbol.instanceOf?.arguments ?? [];
  if (argument.kind !== 'type') return null;
  const elementType = argument.getType();
  const conversions = items.flatMap((item) => findConversion(context, item, elementType) ?? []);
  if (conversions.length < items.length) return null;
  const apply = () => {
    const code = buildFromParts(context, (guardPart) => ({
      kind: 'arrayLiteral',
      storage: 'any',
      elements: conversions.map((conversion, index) =>
        guardPart(
          elementType,
          rejectNarrowing(context, items[index], elementType, conversion).code,
        ),
      ),
    }));
    const elements = createValue(createArrayType(elementType, null), code);
    const array = context.ownedListKey === type.key ? elements : materialize(context, elements);
    const effects: Expression[] = [];
    const list = captureValue(allocateObject(context, type.symbol), effects);
    return createValue(
      type,
      createSequence(
        [...effects, createAssignment(readField(list, type.symbol.fields[0].member), array.code)],
        list,
      ),
    );
  };
  return {
    rank: conversions.reduce((worst, { rank }) => Math.max(worst, rank), 0),
    isToInitializerList: true,
    apply,
  };
}

function findClassListConversion(
  context: Context,
  items: Operand[],
  type: TypeOf<'class'>,
  allowsExplicit: boolean,
): Conversion | null {
  const { symbol } = type;
  completeClass(context, symbol);
  if (isStandardInstance(context, type, 'initializer_list'))
    return findInitializerListConversion(context, items, type);
  const isCopy = items.length === 1 && findBaseDistance(context, items[0].type, type) !== null;
  if (isCopy) return findConversion(context, items[0], type);
  if (items.length > 0 && isAggregate(symbol)) {
    const queue = [...items];
    const plan = planAggregate(context, symbol, queue);
    return plan && queue.length === 0
      ? {
          rank: RANKS.userDefined,
          via: symbol,
          apply: () => createValue(type, plan(allocateObject(context, symbol))),
        }
      : null;
  }
  const match = findListConstructor(context, symbol, items, allowsExplicit);
  if (!match && items.length === 1 && items[0].type.kind === 'list' && allowsExplicit)
    return findConversion(context, items[0], type);
  return (
    match && {
      rank: RANKS.userDefined,
      via: symbol,
      apply: () => emitConstruction(context, symbol, match),
    }
  );
}

export function findListConversion(
  context: Context,
  items: Operand[],
  type: Type,
  allowsExplicit: boolean,
): Conversion | null {
  if (type.kind === 'class') return findClassListConversion(context, items, type, allowsExplicit);
  if (type.kind === 'array') {
    const queue = [...items];
    const plan =
      items.length === 1 && isCharacterLiteralFor(type, items[0])
        ? planElement(context, type, queue)
        : planArray(context, type, queue);
    return plan && queue.length === 0
      ? { rank: RANKS.exact, apply: () => createValue(type, plan()) }
      : null;
  }
  if (type.kind === 'opaque' || type.kind === 'void' || items.length > 1) return null;
  if (items.length === 0)
    return { rank: RANKS.exact, apply: () => createValue(type, getZero(type)) };
  const [item] = items;
  if (item.type.kind === 'list') return null;
  const conversion = findConversion(
    context,
    item,
    allowsExplicit && type.kind === 'enum' && item.type.kind === 'arithmetic'
      ? type.symbol.underlyingType
      : type,
  );
  return (
    conversion && {
      ...conversion,
      apply: () => createValue(type, rejectNarrowing(context, item, type, conversion).code),
    }
  );
}
