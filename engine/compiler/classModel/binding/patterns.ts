import {
  createAssignment,
  createConstant,
  createSequence,
  FALSE,
  isPlace,
  TRUE,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { compareWithNull, createComparison, createLogical, createNot } from '../../ir/operations';
import { narrowValue, testType } from '../generation/representation';
import { lookUpMembers } from '../symbols/memberLookup';
import type { Type } from '../symbols/types';
import { hasCategory, hasRole, isPrimitive, stripNullable } from '../symbols/types';
import type {
  CaseLabel,
  ExpressionOf,
  ExpressionSyntax,
  Identifier,
  PatternSyntax,
} from '../syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import { bindElementAccess } from './arrays';
import { splitValue } from './assignments';
import type { Binder } from './Binder';
import { canConvert } from './conversions';
import { bindMemberOf, bindNamedMember } from './memberAccess';
import { rejectNonGenericCollection } from './nonGenericCollections';
import type { Operand, Value } from './operands';
import { createValue, isError } from './operands';
import { applyBinary, captureOperand } from './operators';

type PatternOf<Kind> = PatternSyntax & { kind: Kind };

/** `narrowed` is the input as the type that a successful match proves. */
interface Match {
  test: Expression;
  narrowed: Value;
}

function combineTests(tests: Expression[]): Expression {
  return tests.reduce((all, test) => createLogical('&&', all, test), TRUE);
}

/** `input` must have no side effect. */
export function matchType(binder: Binder, input: Value, type: Type, span: Span): Match {
  const [from, to] = [input.type, type].map((each) => binder.getConcreteType(each));
  if (hasCategory(to, 'delegate') && from !== to)
    binder.failUnsupported(span, `is ${binder.formatType(type)}`);
  const isPossible = input.type.isOpen || type.isOpen || canConvert(binder, input, type, true);
  if (!isPossible)
    binder.fail(span, 'cannotConvert', {
      from: binder.formatType(input.type),
      to: binder.formatType(type),
    });
  if (from.kind === 'error' || to.kind === 'error')
    return { test: FALSE, narrowed: createValue(type, input.code) };
  const test = testType(binder.generator, input.code, from, to);
  const checked = rejectNonGenericCollection(binder, input.code, type);
  return {
    test:
      checked === input.code ? test : createLogical('&&', test, createSequence([checked], TRUE)),
    narrowed: createValue(type, narrowValue(binder.generator, input.code, from, to), 'readOnly'),
  };
}

function assignDesignation(binder: Binder, name: Identifier | null, value: Value): Expression {
  if (!name || name.text === '_') return TRUE;
  const { code } = binder.declareHoistedLocal(name, value.type);
  return isPlace(code)
    ? createSequence([createAssignment(code, binder.convert(value, value.type, name).code)], TRUE)
    : TRUE;
}

function matchConstant(
  binder: Binder,
  input: Value,
  operator: string,
  operand: Operand,
  span: Span,
): Match {
  const constant = binder.toValue(operand, span);
  if (constant.type.kind === 'null')
    return { test: compareWithNull('==', input.code), narrowed: input };
  if (constant.code.kind !== 'constant' && !hasRole(constant.type, 'decimal'))
    binder.fail(span, 'constantRequired');
  const inputType = stripNullable(input.type);
  const hasKnownType =
    isPrimitive(inputType) || hasRole(inputType, 'string') || hasRole(inputType, 'decimal');
  const { test, narrowed } = matchType(
    binder,
    input,
    hasKnownType ? inputType : constant.type,
    span,
  );
  const expected = binder.convert(constant, narrowed.type, span);
  const isNotANumber = expected.code.kind === 'constant' && Number.isNaN(expected.code.value);
  const comparison = isNotANumber
    ? createComparison('!=', narrowed.code, narrowed.code)
    : applyBinary(binder, operator, narrowed, expected, span).code;
  return {
    test:
      hasKnownType && inputType === input.type ? comparison : createLogical('&&', test, comparison),
    narrowed,
  };
}

/** In `is Element`, the type is meant even where a member has its name. */
function bindConstantOrType(binder: Binder, syntax: ExpressionSyntax): Operand {
  const operand = binder.bindOperand(syntax);
  const isVariable =
    operand.kind === 'property' || (operand.kind === 'value' && operand.code.kind !== 'constant');
  const type =
    isVariable && syntax.kind === 'name'
      ? binder.resolver.findSimpleName(syntax.name, [])
      : undefined;
  return type && type.kind !== 'namespace' ? { kind: 'type', type } : operand;
}

/** Evaluates `part` once and matches it. */
function matchPart(binder: Binder, part: Operand, pattern: PatternSyntax): Expression {
  const effects: Expression[] = [];
  const value = captureOperand(binder.toValue(part, pattern), effects);
  return createSequence(effects, matchPattern(binder, value, pattern).test);
}

function matchObject(binder: Binder, input: Value, pattern: PatternOf<'object'>): Match {
  const { test, narrowed } = matchType(
    binder,
    input,
    pattern.type ? binder.resolveType(pattern.type) : stripNullable(input.type),
    pattern,
  );
  const tests = [test];
  if (pattern.positional) {
    const effects: Expression[] = [];
    const parts = splitValue(binder, narrowed, pattern.positional.length, pattern, effects);
    tests.push(
      createSequence(
        effects,
        combineTests(
          pattern.positional.map((element, index) => matchPart(binder, parts[index], element)),
        ),
      ),
    );
  }
  for (const { name, pattern: property } of pattern.properties) {
    binder.compilation.observer.visitQualifiedName?.(binder.context, name, narrowed);
    tests.push(
      matchPart(binder, bindMemberOf(binder, narrowed, { name, typeArguments: [] }), property),
    );
  }
  return {
    test: combineTests([...tests, assignDesignation(binder, pattern.name, narrowed)]),
    narrowed,
  };
}

function matchList(binder: Binder, input: Value, pattern: PatternOf<'list'>): Expression {
  const { elements, sliceIndex, start, end } = pattern;
  const lengthName =
    lookUpMembers(binder.compilation, input.type, 'Length').length > 0 ? 'Length' : 'Count';
  const length = binder.toValue(bindNamedMember(binder, input, lengthName, pattern), pattern);
  const toInteger = (value: number) => createValue(binder.getRole('int32'), createConstant(value));
  const toSyntax = (operand: Operand): ExpressionOf<'custom'> => ({
    kind: 'custom',
    start,
    end,
    bind: () => operand,
  });
  const getIndex = (index: number) =>
    sliceIndex < 0 || index <= sliceIndex
      ? toInteger(index)
      : applyBinary(binder, '-', length, toInteger(elements.length - index), pattern);
  const tests = elements.map((element, index) => {
    if (element.kind === 'var' && element.name.text === '_') return TRUE;
    const key =
      index === sliceIndex
        ? binder.callHelper('CreateRange', [], [getIndex(index), getIndex(index + 1)], pattern)
        : getIndex(index);
    return matchPart(
      binder,
      bindElementAccess(binder, {
        kind: 'index',
        start,
        end,
        target: toSyntax(input),
        arguments: [{ value: toSyntax(key) }],
      }),
      element,
    );
  });
  const lengthTest =
    sliceIndex < 0
      ? createComparison('==', length.code, createConstant(elements.length))
      : createComparison('>=', length.code, createConstant(elements.length - 1));
  return combineTests([compareWithNull('!=', input.code), lengthTest, ...tests]);
}

/** `input` must have no side effect. */
export function matchPattern(binder: Binder, input: Value, pattern: PatternSyntax): Match {
  switch (pattern.kind) {
    case 'constant': {
      const operand = bindConstantOrType(binder, pattern.value);
      if (isError(operand) || isError(input)) return { test: FALSE, narrowed: input };
      return operand.kind === 'type'
        ? matchType(binder, input, operand.type, pattern)
        : matchConstant(binder, input, '==', operand, pattern);
    }
    case 'relational':
      return matchConstant(
        binder,
        input,
        pattern.operator,
        binder.bindOperand(pattern.value),
        pattern,
      );
    case 'not':
      return {
        test: createNot(matchPattern(binder, input, pattern.operand).test),
        narrowed: input,
      };
    case 'and': {
      const left = matchPattern(binder, input, pattern.left);
      const right = matchPattern(binder, left.narrowed, pattern.right);
      return { test: createLogical('&&', left.test, right.test), narrowed: right.narrowed };
    }
    case 'or':
      return {
        test: createLogical(
          '||',
          matchPattern(binder, input, pattern.left).test,
          matchPattern(binder, input, pattern.right).test,
        ),
        narrowed: input,
      };
    case 'var':
      return { test: assignDesignation(binder, pattern.name, input), narrowed: input };
    case 'object':
      return matchObject(binder, input, pattern);
    case 'list':
      return { test: matchList(binder, input, pattern), narrowed: input };
  }
}

/** Returns the test of a `case`, with its guard. */
export function matchLabel(
  binder: Binder,
  input: Value,
  { pattern, guard }: CaseLabel,
): Expression {
  const test = pattern ? matchPattern(binder, input, pattern).test : TRUE;
  return guard ? createLogical('&&', test, binder.bindCondition(guard)) : test;
}
