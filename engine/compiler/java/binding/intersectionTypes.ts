import type { Binder } from '../../classModel/binding/Binder';
import { convertExplicitly } from '../../classModel/binding/conversions';
import type { Operand, Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import { captureOperand } from '../../classModel/binding/operators';
import { isSubtype } from '../../classModel/symbols/typeRelations';
import type { Type } from '../../classModel/symbols/types';
import { createTypeParameter } from '../../classModel/symbols/types';
import type { ExpressionSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import { createSequence } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { castGenericValue, needsCast } from './uncheckedValues';

/** Binds `(A & B) operand`, which checks every type. Its static type is a parameter with those bounds. */
export function bindIntersectionCast(
  binder: Binder,
  typeSyntaxes: readonly TypeSyntax[],
  operandSyntax: ExpressionSyntax,
  span: Span,
): Operand {
  const types = typeSyntaxes.map((syntax) => binder.resolveType(syntax));
  const [firstType, ...otherTypes] = types;
  const typeNames = types.map((type) => binder.formatType(type)).join(' & ');
  const operand = binder.bindOperand(operandSyntax);
  if (operand.kind === 'targetTyped' && operand.lambda) {
    // The class of a lambda implements one interface.
    if (binder.dialect.isStrict) binder.failUnsupported(span, `(${typeNames}) () -> …`);
    return convertExplicitly(binder, operand, firstType, span);
  }
  const effects: Expression[] = [];
  const value = captureOperand(binder.toValue(operand, operandSyntax), effects);
  for (const type of otherTypes) effects.push(convertExplicitly(binder, value, type, span).code);
  const result = convertExplicitly(binder, value, firstType, span);
  const intersection = createTypeParameter(typeNames, null);
  intersection.isIntersection = true;
  intersection.bounds.push(...types);
  return createValue(intersection, createSequence(effects, result.code));
}

/** A `T extends A & B` erases to `A`, so the JVM casts a `value` of it that is used as `supertype` B. */
export function castToBound(binder: Binder, value: Value, supertype: Type): Expression {
  const { type, code } = value;
  const isAdditionalBound =
    type.kind === 'parameter' &&
    type.bounds.length > 1 &&
    !isSubtype(binder.compilation, type.bounds[0], supertype);
  return isAdditionalBound && needsCast(binder, type, supertype)
    ? castGenericValue(binder, createValue(supertype, code)).code
    : code;
}
