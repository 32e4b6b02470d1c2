import type { Binder } from '../../classModel/binding/Binder';
import { emitCall } from '../../classModel/binding/emitCall';
import type { Value } from '../../classModel/binding/operands';
import { createValue, ERROR_VALUE, isError } from '../../classModel/binding/operands';
import { captureOperand } from '../../classModel/binding/operators';
import { getClassType, testType } from '../../classModel/generation/representation';
import { listDeclaredMethods } from '../../classModel/symbols/overrides';
import { hasCategory, isPrimitive } from '../../classModel/symbols/types';
import type { ExpressionSyntax, Identifier, TypeSyntax } from '../../classModel/syntaxTree';
import {
  createAssignment,
  createConstant,
  createExpressionFunction,
  createLocal,
  createSequence,
  declareVariable,
  NULL,
  readVariable,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { testArrayType } from './arrayTypes';
import { getBoxedType, getLanguageType } from './boxing';
import { canCast } from './conversions';
import { removeCast } from './uncheckedValues';

export function bindInstanceOf(
  binder: Binder,
  operand: ExpressionSyntax,
  typeSyntax: TypeSyntax,
  name: Identifier | null,
): Value {
  const effects: Expression[] = [];
  const input = captureOperand(removeCast(binder, binder.bindValue(operand)), effects);
  const type = binder.resolveType(typeSyntax);
  const variable = name && createLocal();
  if (name && variable) {
    // Its scope ends where the match is not certain, so a later declaration may reuse the name.
    binder.scope.entries.set(name.text, {
      kind: 'variable',
      name,
      value: createValue(type, readVariable(variable), 'variable'),
      declaringFunction: {},
    });
    binder.hoistedDeclarations.push(declareVariable(variable, NULL));
    effects.push(createAssignment(readVariable(variable), input.code));
  }
  if (isError(input) || type.kind === 'error') return ERROR_VALUE;
  if (
    isPrimitive(input.type) ||
    isPrimitive(type) ||
    type.kind === 'parameter' ||
    !canCast(binder, input.type, type)
  )
    return binder.fail(operand, 'cannotConvert', {
      from: binder.formatType(input.type),
      to: binder.formatType(type),
    });
  const test =
    type.kind === 'array'
      ? testArrayType(binder, input.code, input.type, type)
      : testType(
          binder.generator,
          input.code,
          binder.getConcreteType(input.type),
          binder.getConcreteType(type),
        );
  return createValue(binder.getRole('boolean'), createSequence(effects, test));
}

/** Binds `Type.class`. The class of an enum knows its constants. */
export function bindClassLiteral(binder: Binder, syntax: TypeSyntax): Value {
  const type = binder.resolver.resolveReturnType(syntax);
  if (type.kind === 'error') return ERROR_VALUE;
  if (type.kind === 'parameter') return binder.failUnsupported(syntax, `${type.name}.class`);
  if (type.kind !== 'named' || isPrimitive(type)) {
    const name =
      type.kind === 'array'
        ? binder.dialect.getRuntimeTypeName(getClassType(binder.generator, type))
        : binder.formatType(type);
    return binder.callHelper(
      'getNamedClass',
      [
        type.kind === 'void'
          ? getLanguageType(binder.compilation, 'Void')
          : getBoxedType(binder, type),
      ],
      [createValue(binder.getRole('string'), createConstant(name))],
      syntax,
    );
  }
  const { generator } = binder;
  const constants = type.definition.modifiers.has('enum')
    ? emitCall(binder, { ...listDeclaredMethods(type, 'values')[0], typeArguments: [] }, null, [])
    : NULL;
  const test = createExpressionFunction(1, (value) =>
    testType(generator, value, binder.getRole('object'), binder.getConcreteType(type)),
  );
  const predicateType = binder.compilation.findDefinitions('java.util.function.Predicate')[0]
    .selfType;
  const parts: Expression[] = [
    { kind: 'classValue', class: generator.getClass(type) },
    constants,
    binder.dialect.createFunctionalValue(binder, predicateType, {
      kind: 'functionValue',
      target: test,
    }),
    createConstant(hasCategory(type, 'interface')),
  ];
  return binder.callHelper(
    'createClassLiteral',
    [type],
    parts.map((code) => createValue(binder.getRole('object'), code)),
    syntax,
  );
}
