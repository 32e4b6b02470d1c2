import type { Span } from '../../diagnostics/SourceFile';
import { captureValue, createConstant, createReference, isPlace, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { isImplicitType } from '../declarations/TypeResolver';
import { getArrayStorage } from '../generation/representation';
import type { MemberReference, MethodSymbol, ParameterSymbol } from '../symbols/members';
import { findAttributeText } from '../symbols/members';
import type { Type } from '../symbols/types';
import { ERROR_TYPE, extendSubstitution, substituteType, NO_SUBSTITUTION } from '../symbols/types';
import type { ArgumentSyntax, ExpressionSyntax } from '../syntaxTree';
import type { Binder } from './Binder';
import { describeOperand } from './conversions';
import type { Argument, Operand } from './operands';
import { createTargetTyped, findOperandType } from './operands';
import type { Candidate, Resolution } from './overloadResolution';
import { resolveOverload } from './overloadResolution';

export function isDiscard(binder: Binder, syntax: ExpressionSyntax): boolean {
  return syntax.kind === 'name' && syntax.name.text === '_' && !binder.scope.find('_');
}

/** Binds `var x`, `int x` or `_` where it declares a variable. Returns null for other syntax. */
export function bindDeclarationTarget(binder: Binder, syntax: ExpressionSyntax): Operand | null {
  if (syntax.kind !== 'declaration' && !(syntax.kind === 'name' && isDiscard(binder, syntax)))
    return null;
  if (syntax.kind === 'declaration' && !isImplicitType(syntax.type))
    return binder.declareHoistedLocal(syntax.name, binder.resolveType(syntax.type));
  return createTargetTyped('var', (type) => binder.declareHoistedLocal(syntax.name, type));
}

export function bindArguments(binder: Binder, syntax: readonly ArgumentSyntax[]): Argument[] {
  return syntax.map(({ value, name, mode }) => ({
    operand:
      (mode === 'out' ? bindDeclarationTarget(binder, value) : null) ?? binder.bindOperand(value),
    span: value,
    name,
    mode,
  }));
}

export function reportResolutionFailure(
  binder: Binder,
  resolution: Resolution,
  name: string,
  callArguments: readonly Argument[],
  span: Span,
): void {
  const nearest = resolution.kind === 'failed' ? resolution.nearest : undefined;
  const mismatch = nearest && callArguments[nearest.mismatchIndex];
  const parameter = nearest?.member.parameters[nearest.parameterIndexes[nearest.mismatchIndex]];
  if (resolution.kind === 'ambiguous') binder.fail(span, 'ambiguousName', { name });
  else if (
    nearest &&
    mismatch &&
    (mismatch.mode ?? 'value') === 'value' &&
    parameter?.mode === 'value'
  ) {
    binder.convert(mismatch.operand, nearest.targetTypes[nearest.mismatchIndex], mismatch.span);
  } else if (!callArguments.some(({ operand }) => findOperandType(operand)?.kind === 'error')) {
    const types = callArguments.map(
      ({ operand, mode = 'value' }) =>
        `${mode === 'value' ? '' : `${mode} `}${describeOperand(binder, operand)}`,
    );
    binder.fail(span, 'noMatchingOverload', { name, types: types.join(', ') });
  }
  abandonArguments(callArguments.filter((argument) => argument !== mismatch));
}

/** Declares the `out` variables of a call that failed, and checks its lambdas as far as possible. */
export function abandonArguments(callArguments: readonly Argument[]): void {
  for (const { operand, mode } of callArguments) {
    if (operand.kind === 'targetTyped' && (mode === 'out' || operand.lambda))
      operand.convertTo(ERROR_TYPE);
  }
}

export function resolveOrReport(
  binder: Binder,
  methods: readonly MemberReference<MethodSymbol>[],
  callArguments: readonly Argument[],
  name: string,
  span: Span,
): Candidate | null {
  const resolution = resolveOverload(binder, methods, callArguments);
  if (resolution.kind === 'resolved') return resolution.candidate;
  reportResolutionFailure(binder, resolution, name, callArguments, span);
  return null;
}

export function passByReference(
  binder: Binder,
  { operand, span }: Argument,
  type: Type,
): Expression {
  const value = operand.kind === 'targetTyped' ? operand.convertTo(type) : operand;
  if (value.kind === 'value' && value.type.kind === 'error') return NULL;
  if (value.kind !== 'value' || value.storage !== 'variable' || !isPlace(value.code))
    return binder.fail(span, 'notAssignable').code;
  if (value.field) binder.generator.mutatedStructs.add(value.field.owner);
  return createReference(value.code);
}

/** A default value is bound where it is declared. */
export function bindDefaultValue(
  binder: Binder,
  method: MethodSymbol,
  { defaultValue, type }: ParameterSymbol,
  substitution = NO_SUBSTITUTION,
): Expression {
  const concreteTypes = [...substitution.values()].map((argument) =>
    binder.getConcreteType(argument),
  );
  const changes = {
    context: method.context,
    thisValue: null,
    substitution: extendSubstitution(
      binder.environment.substitution,
      [...substitution.keys()],
      concreteTypes,
    ),
  };
  return defaultValue
    ? binder.createNested(null, changes, null).bindConverted(defaultValue, type)
    : NULL;
}

/** The default of a parameter with `[CallerArgumentExpression]` is the source of another argument. */
function findArgumentText(
  binder: Binder,
  { member, parameterIndexes }: Candidate,
  callArguments: readonly Argument[],
  index: number,
): Expression | undefined {
  const name = findAttributeText(member.syntax.parameters[index], 'CallerArgumentExpression');
  const argument =
    callArguments[
      parameterIndexes.findIndex((other) => member.parameters[other].name.text === name)
    ];
  return (
    argument &&
    createConstant(binder.context.file.source.slice(argument.span.start, argument.span.end))
  );
}

/** Returns one expression per parameter. Named arguments that are out of order run in `effects`. */
export function emitArguments(
  binder: Binder,
  candidate: Candidate,
  callArguments: readonly Argument[],
  effects: Expression[],
): Expression[] {
  const { member, parameterIndexes, targetTypes, substitution, isExpanded } = candidate;
  const isReordered = parameterIndexes.some(
    (index, position) => index < parameterIndexes[position - 1],
  );
  const codes = callArguments.map((argument, position) => {
    const isByValue = member.parameters[parameterIndexes[position]].mode === 'value';
    const code = isByValue
      ? binder.convert(argument.operand, targetTypes[position], argument.span).code
      : passByReference(binder, argument, targetTypes[position]);
    return isReordered ? captureValue(code, effects) : code;
  });
  return member.parameters.map((parameter, index) => {
    const matching = codes.filter((_code, position) => parameterIndexes[position] === index);
    if (!isExpanded || index < member.parameters.length - 1)
      return (
        matching[0] ??
        findArgumentText(binder, candidate, callArguments, index) ??
        bindDefaultValue(binder, member, parameter, substitution)
      );
    const arrayType = binder.getConcreteType(substituteType(parameter.type, substitution));
    return {
      kind: 'arrayLiteral',
      storage: arrayType.kind === 'array' ? getArrayStorage(arrayType.element) : 'any',
      elements: matching,
    };
  });
}
