import { getSignature, isConstraintSatisfied } from '../declarations/functions';
import type { Context } from '../model/Compilation';
import type { Operand } from '../model/operands';
import type { FunctionSymbol, TemplateArgument } from '../model/symbols';
import { hasReceiver, isConstructor } from '../model/symbols';
import { isPreludeToken } from '../syntax/tokens';
import { deduceFunction } from '../templates/functionTemplates';
import { measureTemplate } from '../templates/specificity';
import type { Conversion } from './conversions';
import { findConversion, RANKS } from './conversions';
import { callPreludeFunction } from './bindExpression';
import { recordTypeComparison } from '../model/noexceptTypes';
import { decayType, removeReference } from '../model/types';

export interface Call {
  operands: Operand[];
  receiver?: Operand | null;
  templateArguments?: TemplateArgument[];
  /** A member function then takes the first operand as its receiver. */
  isOperator?: boolean;
  forbidsUserConversions?: boolean;
  /** Suppresses virtual dispatch. */
  isQualified?: boolean;
  /** Otherwise the arguments are evaluated from right to left, as g++ does. */
  isLeftToRight?: boolean;
}

export interface Match {
  symbol: FunctionSymbol;
  call: Call;
  receiver: Operand | null;
  conversions: Conversion[];
  /** The receiver's conversion and the arguments', aligned between members and non-members. */
  ranking: (Omit<Conversion, 'apply'> | null)[];
  isAmbiguous?: boolean;
}

function acceptsArgumentCount({ node, signature }: FunctionSymbol, count: number): boolean {
  const { parameters } = node.type;
  if (parameters.some(({ packNames, isEllipsis }) => packNames || isEllipsis)) return true;
  return (
    count === parameters.length ||
    (count < parameters.length &&
      !!(signature?.defaultValues[count] ?? parameters[count].defaultValue))
  );
}

function matchCandidate(context: Context, candidate: FunctionSymbol, call: Call): Match | null {
  const takesReceiver = hasReceiver(candidate) && !isConstructor(candidate);
  const receiver = takesReceiver
    ? ((call.isOperator ? call.operands[0] : call.receiver) ?? null)
    : null;
  const operands = takesReceiver && call.isOperator ? call.operands.slice(1) : call.operands;
  if (
    !acceptsArgumentCount(candidate, operands.length) ||
    (call.templateArguments && !candidate.template)
  )
    return null;
  const { qualifiers, parameters: parameterNodes } = candidate.node.type;
  const isConst = qualifiers.has('const');
  if (
    receiver &&
    ((receiver.type.isConst && !isConst) ||
      (receiver.category === 'lvalue' ? qualifiers.has('&&') : qualifiers.has('&') && !isConst))
  )
    return null;

  const symbol = candidate.template
    ? deduceFunction(context, candidate, call.templateArguments ?? [], (deduction) =>
        deduction.matchCall(parameterNodes, operands),
      )
    : candidate;
  if (!symbol || !isConstraintSatisfied(context, symbol)) return null;
  const { parameters, defaultValues } = getSignature(context, symbol);
  const isVariadic = !!parameterNodes[parameterNodes.length - 1]?.isEllipsis;
  const namedCount = parameters.length - Number(isVariadic);
  if (
    (operands.length > namedCount && !isVariadic) ||
    (operands.length < namedCount && (isVariadic || !defaultValues[operands.length]))
  )
    return null;
  const conversions: Conversion[] = [];
  for (const [index, operand] of operands.slice(0, namedCount).entries()) {
    const conversion = findConversion(
      context,
      operand,
      parameters[index],
      !call.forbidsUserConversions,
    );
    if (!conversion) return null;
    conversions.push(conversion);
  }
  if (isVariadic)
    conversions.push({
      rank: RANKS.ellipsis,
      apply: () => callPreludeFunction(context, '__pack_arguments', operands.slice(namedCount)),
    });
  const isInherited = call.isOperator && receiver?.type.key !== symbol.membership?.owner.type.key;
  const receiverRanking = receiver && {
    rank: isInherited ? RANKS.conversion : RANKS.exact,
    distance: isInherited ? 1 : 0,
    binding: { isConst, isRvalue: qualifiers.has('&&') },
  };
  return {
    symbol,
    call,
    receiver,
    conversions,
    ranking: call.isOperator && !takesReceiver ? conversions : [receiverRanking, ...conversions],
  };
}

/** Negative if `first` is better. */
function compareConversions(
  first: Match['ranking'][number],
  second: Match['ranking'][number],
): number {
  if (!first || !second) return 0;
  if (first.isToInitializerList !== second.isToInitializerList)
    return first.isToInitializerList ? -1 : 1;
  if (first.rank !== second.rank) return first.rank - second.rank;
  if (first.via !== second.via) return 0;
  const distanceOrder = (first.distance ?? 0) - (second.distance ?? 0);
  if (distanceOrder !== 0 || !first.binding || !second.binding) return distanceOrder;
  return (
    Number(second.binding.isRvalue) - Number(first.binding.isRvalue) ||
    Number(first.binding.isConst) - Number(second.binding.isConst)
  );
}

function getSpecificity({ symbol, conversions }: Match): number {
  return measureTemplate(symbol.instanceOf?.template ?? symbol, conversions.length);
}

function isBetter(first: Match, second: Match): boolean {
  const orders = first.ranking.map((conversion, index) =>
    compareConversions(conversion, second.ranking[index]),
  );
  const [hasBetter, hasWorse] = [
    orders.some((order) => order < 0),
    orders.some((order) => order > 0),
  ];
  if (hasBetter !== hasWorse) return hasBetter;
  const specificityOrder = hasBetter ? 0 : getSpecificity(first) - getSpecificity(second);
  if (specificityOrder !== 0) return specificityOrder > 0;
  // The library is declared whether or not its header is included, so it yields to the program.
  const [isFirstOwn, isSecondOwn] = [first, second].map(
    ({ symbol }) => !isPreludeToken(symbol.node.token),
  );
  if (isFirstOwn !== isSecondOwn) return isFirstOwn;
  return (
    !hasBetter &&
    (!!second.symbol.inherited ||
      !!first.symbol.membership?.owner.ancestors.has(second.symbol.membership?.owner as never))
  );
}

/** `noexcept` can decide between the program's `matches` that take a function, unless they take it alike. */
function recordComparedParameters(context: Context, matches: readonly Match[]): void {
  const symbols = matches
    .map(({ symbol }) => symbol)
    .filter(({ node }) => !isPreludeToken(node.token));
  const signatures = symbols.map((symbol) =>
    getSignature(context, symbol).parameters.map((type) => decayType(removeReference(type))),
  );
  const keys = new Set(signatures.map((types) => types.map(({ key }) => key).join()));
  if (keys.size <= 1 && !symbols.some(({ instanceOf }) => instanceOf)) return;
  for (const type of signatures.flat())
    if (type.kind === 'pointer' && type.target.kind === 'function')
      recordTypeComparison(context, type.key);
}

export function findBestOverload(
  context: Context,
  candidates: readonly FunctionSymbol[],
  call: Call,
): Match | null {
  const matches = candidates.flatMap((candidate) => matchCandidate(context, candidate, call) ?? []);
  if (matches.length <= 1) return matches[0] ?? null;
  recordComparedParameters(context, matches);
  const best = matches.reduce((leader, match) => (isBetter(match, leader) ? match : leader));
  return {
    ...best,
    isAmbiguous: matches.some((match) => match !== best && !isBetter(best, match)),
  };
}
