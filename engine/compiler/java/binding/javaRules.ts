import type { Binder } from '../../classModel/binding/Binder';
import type { Operand, Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import { reportOperands } from '../../classModel/binding/operators';
import type { LanguageRules } from '../../classModel/dialect';
import type { ExpressionOf, ExpressionSyntax } from '../../classModel/syntaxTree';
import { readElement } from '../../ir/builders';
import type { JavaCreation } from '../syntax/javaNodes';
import { bindMethodCall } from './calls';
import { findCommonType, findConversion } from './conversions';
import { bindConstructorChain, bindCreation } from './creation';
import { bindThrowStatement } from './exceptions';
import { findJavaImplementation, validateJavaClass } from './inheritance';
import { iterateCollection } from './listIteration';
import { bindJavaMember, bindJavaName } from './names';
import {
  bindAssignmentOperator,
  bindBinaryOperator,
  bindIncrementOperator,
  bindUnaryOperator,
} from './operators';
import { findBridge } from './uncheckedValues';

function bindExpression(binder: Binder, syntax: ExpressionSyntax): Operand | null {
  switch (syntax.kind) {
    case 'name':
      return bindJavaName(binder, syntax);
    case 'member':
      return bindJavaMember(binder, syntax);
    case 'call':
      return bindMethodCall(binder, syntax);
    case 'new':
      return bindCreation(binder, syntax as JavaCreation);
    case 'unary':
      return bindUnaryOperator(binder, syntax);
    case 'binary':
      return bindBinaryOperator(binder, syntax);
    case 'assignment':
      return bindAssignmentOperator(binder, syntax);
    case 'increment':
      return bindIncrementOperator(binder, syntax);
    case 'throw':
      return syntax.operand && bindThrowStatement(binder, syntax.operand);
    case 'index':
      return bindArrayAccess(binder, syntax);
    default:
      return null;
  }
}

function bindArrayAccess(binder: Binder, syntax: ExpressionOf<'index'>): Value {
  const array = binder.bindValue(syntax.target);
  const index = binder.bindConverted(syntax.arguments[0].value, binder.getRole('int32'));
  return array.type.kind === 'array'
    ? createValue(array.type.element, readElement(array.code, index), 'variable')
    : reportOperands(binder, '[]', [array], syntax);
}

/** Where Java's rules differ from the shared ones. */
export const javaRules: LanguageRules = {
  bindExpression,
  findConversion,
  findCommonType,
  findBridge,
  iterate: iterateCollection,
  bindConstructorCall: bindConstructorChain,
  findImplementation: findJavaImplementation,
  validateDefinition: validateJavaClass,
  getMissingReturnSpan: ({ end }) => ({ start: end - 1, end }),
};
