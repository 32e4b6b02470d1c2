import fc from 'fast-check';

import {
  callFunction,
  callLibrary,
  createAssignment,
  createClass,
  createConstant,
  createExpressionFunction,
  createLocal,
  createReference,
  declareVariable,
  dereference,
  evaluate,
  NULL,
  readElement,
  readField,
  readVariable,
} from '../ir/builders';
import type { ArithmeticOperator, Expression, IrFunction, Statement } from '../ir/nodes';
import { INTEGER_LAYOUTS, wrapInteger } from '../ir/numericTypes';
import { convertNumber, createArithmetic, createComparison } from '../ir/operations';
import { runIrProgram } from '../testing/runSource';
import { emitLiteral } from './emitLiteral';

const location = { path: 'a.cs', line: 7 };
const runBody = (body: Statement[], budget?: number) =>
  runIrProgram({ scripts: [], main: { parameters: [], body } }, '', budget);
const print = (value: Expression) => evaluate(callLibrary('writeOutput', value));
/** Hides a constant from folding. */
const makeOpaque = (value) =>
  callFunction(createExpressionFunction(0, () => createConstant(value)));

test('emitted integer arithmetic agrees with arbitrary-precision arithmetic wrapped to the type', () => {
  const operators: ArithmeticOperator[] = [
    '+',
    '-',
    '*',
    '/',
    '%',
    '&',
    '|',
    '^',
    '<<',
    '>>',
    '>>>',
  ];
  const operand = fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n });
  fc.assert(
    fc.property(
      fc.constantFrom(...operators),
      fc.constantFrom('int32', 'uint32', 'int64', 'uint64'),
      operand,
      operand,
      (operator, type, first, second) => {
        const left = wrapInteger(first, type);
        const right =
          wrapInteger(second, /[<>]/.test(operator) ? 'int32' : type) ||
          wrapInteger(1n, /[<>]/.test(operator) ? 'int32' : type);
        const folded = createArithmetic(
          operator,
          type,
          createConstant(left),
          createConstant(right),
        );
        const { output } = runBody([
          print(createArithmetic(operator, type, makeOpaque(left), makeOpaque(right))),
        ]);
        expect(output).toBe(runBody([print(folded)]).output);
      },
    ),
    { numRuns: 500 },
  );
});

test('an emitted integer conversion keeps the low bits', () => {
  const type = fc.constantFrom(
    ...(Object.keys(INTEGER_LAYOUTS) as (keyof typeof INTEGER_LAYOUTS)[]),
  );
  fc.assert(
    fc.property(type, type, fc.bigInt(), (from, to, seed) => {
      const value = wrapInteger(seed, from);
      const { output } = runBody([print(convertNumber(makeOpaque(value), from, to))]);
      expect(output).toBe(String(wrapInteger(BigInt(value), to)));
    }),
    { numRuns: 500 },
  );
});

test('a string literal reads back unchanged and contains no markup', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const literal = emitLiteral(`${text}"\\</script>\${x}\u2028`);
      expect(JSON.parse(literal)).toBe(`${text}"\\</script>\${x}\u2028`);
      expect(literal).toMatch(/^[ -;=-~]*$/);
    }),
  );
});

test('writing through a reference changes the variable', () => {
  const variable = createLocal();
  const store = createExpressionFunction(1, (reference) =>
    createAssignment(dereference(reference), createConstant(5)),
  );
  const body = [
    declareVariable(variable, createConstant(1)),
    evaluate(callFunction(store, createReference(readVariable(variable)))),
    print(readVariable(variable)),
  ];
  expect(runBody(body).output).toBe('5');
});

test('a copy of a value object is independent of the original', () => {
  const member = {};
  const valueClass = {
    ...createClass('Point'),
    fields: [{ member, initialValue: createConstant(1) }],
  };
  const original = createLocal();
  const copy: Expression = { kind: 'copy', class: valueClass, operand: readVariable(original) };
  const body = [
    declareVariable(original, { kind: 'newObject', class: valueClass }),
    evaluate(createAssignment(readField(copy, member), createConstant(2))),
    print(readField(readVariable(original), member)),
  ];
  expect(runBody(body).output).toBe('1');
});

test.each([
  ['nullReference', readField(NULL, {})],
  [
    'indexOutOfRange',
    readElement(
      { kind: 'newArray', storage: 'int32', length: createConstant(2) },
      createConstant(2),
    ),
  ],
  ['divideByZero', createArithmetic('/', 'int32', createConstant(1), createConstant(0))],
])('the fault %s has the location of its statement', (kind, expression) => {
  const { failure } = runBody([{ ...evaluate(expression), location }]);
  expect(failure).toEqual({ kind: 'exception', message: expect.stringContaining(kind), location });
});

test('an infinite loop exceeds the budget, and a handler cannot catch that', () => {
  const loop: Statement = { kind: 'loop', label: {}, body: [], location };
  const { failure } = runBody(
    [{ kind: 'try', body: [loop], handler: { variable: createLocal(), body: [] } }],
    5,
  );
  expect(failure).toMatchObject({ kind: 'budgetExceeded', location });
});

test('runaway recursion is a stack overflow at the recursive call', () => {
  const recursive: IrFunction = { parameters: [], body: [] };
  recursive.body.push({ ...evaluate(callFunction(recursive)), location });
  expect(runBody([evaluate(callFunction(recursive))]).failure).toMatchObject({
    kind: 'stackOverflow',
    location,
  });
});

test.each([
  ['wraps around upwards', 2 ** 31 - 5, '<=', 2 ** 31 - 1, '+', 1],
  ['wraps around downwards', 5 - 2 ** 31, '>=', -(2 ** 31), '-', 1],
  ['has a step of 0', 0, '<', 10, '+', 0],
  ['has a negative step', 0, '<', 10, '+', -1],
] as const)(
  'a counted loop that %s still exceeds the budget',
  (_description, start, comparison, limit, operator, stepValue) => {
    const [counter, step] = [createLocal(), createLocal()];
    const index = readVariable(counter);
    const stepOperand = stepValue === 1 ? createConstant(1) : readVariable(step);
    const body: Statement[] = [
      declareVariable(counter, createConstant(start)),
      declareVariable(step, createConstant(stepValue)),
      {
        kind: 'loop',
        label: {},
        body: [],
        condition: createComparison(comparison, index, createConstant(limit)),
        update: createAssignment(index, createArithmetic(operator, 'int32', index, stepOperand)),
      },
    ];
    expect(runBody(body, 5).failure?.kind).toBe('budgetExceeded');
  },
);
