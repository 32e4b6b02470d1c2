import { createConstant, NULL } from '../../ir/builders';
import type {
  ConstantValue,
  Expression,
  Label,
  Statement,
  Variable,
  Member,
  Place,
} from '../../ir/nodes';
import {
  convertNumber,
  createArithmetic,
  createComparison,
  createUnary,
  createNumber,
} from '../../ir/operations';
import { bindFunctionBody } from '../declarations/functionBodies';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { isFloating } from '../model/types';
import { getIdentityHash } from '../../library/objects';
import { Fault } from '../../library/faults';
import {
  arePointersEqual,
  comparePointers,
  createPointer,
  getObjectAddress,
  getPointedObject,
  offsetObjectPointer,
  offsetPointer,
  subtractPointers,
} from '../library/pointers';
import { createStringLiteral, readCString } from '../library/byteStrings';
import { joinArrays } from '../library/objectLifetimes';
import { truncateToInt, truncateToLong } from '../library/reinterpretation';

const MAX_STEP_COUNT = 200_000;
const MAX_CALL_DEPTH = 200;

class NotConstant {}

/** A constant, or an object or array of the evaluation. An object's keys are those of `getMemberKey`. */
type Value = ConstantValue | { [key: string | number]: Value };
type Variables = Map<Variable, Value>;
type Completion =
  { kind: 'return'; value: Value } | { kind: 'break' | 'continue'; label: Label } | null;

/** The runtime functions that depend on nothing but their arguments. */
const PURE_FUNCTIONS: Record<string, unknown> = {
  arePointersEqual,
  comparePointers,
  createPointer,
  createStringLiteral,
  getObjectAddress,
  getPointedObject,
  joinArrays,
  offsetObjectPointer,
  offsetPointer,
  readCString,
  subtractPointers,
  truncateToInt,
  truncateToLong,
  abs: Math.abs,
  ceil: Math.ceil,
  floor: Math.floor,
  sqrt: Math.sqrt,
};

const MAX_ARRAY_LENGTH = 10_000;

function getMemberKey(member: Member): string {
  return member.externalName ?? `#${getIdentityHash(member)}`;
}

function requireValue<Result>(value: Result | undefined): Result {
  if (value === undefined) throw new NotConstant();
  return value;
}

/** Runs the subset of the IR that `constexpr` functions and variables lower to. */
class ConstantEvaluator {
  private stepCount = 0;
  private callDepth = 0;
  private readonly constants: Variables = new Map();

  constructor(private readonly context: Context) {}

  evaluate(node: Expression, variables: Variables): Value {
    if (++this.stepCount > MAX_STEP_COUNT) throw new NotConstant();
    const getValue = (operand: Expression) => this.evaluate(operand, variables);
    const fold = (operand: Expression) => createConstant(getValue(operand) as ConstantValue);
    const unwrap = (folded: Expression) =>
      requireValue(folded.kind === 'constant' ? folded.value : undefined);
    switch (node.kind) {
      case 'constant':
        return node.value;
      case 'arithmetic':
        return unwrap(
          createArithmetic(node.operator, node.type, fold(node.left), fold(node.right)),
        );
      case 'unary':
        return unwrap(createUnary(node.operator, node.type, fold(node.operand)));
      case 'convert':
        return unwrap(convertNumber(fold(node.operand), node.from, node.to));
      case 'compare':
        return unwrap(createComparison(node.operator, fold(node.left), fold(node.right)));
      case 'not':
        return !getValue(node.operand);
      case 'logical':
        return node.operator === '&&'
          ? getValue(node.left) && getValue(node.right)
          : getValue(node.left) || getValue(node.right);
      case 'conditional':
        return getValue(getValue(node.condition) ? node.whenTrue : node.whenFalse);
      case 'sequence':
        return [...node.effects, node.result].map(getValue)[node.effects.length];
      case 'variable':
        return variables.has(node.variable)
          ? requireValue(variables.get(node.variable))
          : this.readConstant(node.variable);
      case 'call':
        return this.call(node, node.arguments.map(getValue));
      case 'assign':
        return this.assign(node, variables);
      default:
        return this.evaluateObject(node, variables);
    }
  }

  private evaluateObject(node: Expression, variables: Variables): Value {
    const getValue = (operand: Expression) => this.evaluate(operand, variables);
    const createObject = (fields: [Member, Expression][]) =>
      Object.fromEntries(fields.map(([member, value]) => [getMemberKey(member), getValue(value)]));
    switch (node.kind) {
      case 'field':
      case 'element': {
        const [holder, key] = this.locate(node, variables);
        return holder[key];
      }
      case 'newObject':
        return createObject(
          node.class.fields.map(({ member, initialValue }) => [member, initialValue]),
        );
      case 'record':
        return createObject(node.fields.map(({ member, value }) => [member, value]));
      case 'arrayLiteral':
        return node.elements.map(getValue) as unknown as Value;
      case 'newArray': {
        const length = Number(getValue(node.length));
        if (length > MAX_ARRAY_LENGTH) throw new NotConstant();
        const fill = node.fill ?? (node.storage === 'any' ? NULL : createNumber(0, node.storage));
        return Array.from({ length }, () => getValue(fill)) as unknown as Value;
      }
      case 'callLibrary': {
        const compute = requireValue(PURE_FUNCTIONS[node.name]) as (...values: Value[]) => Value;
        const values = node.arguments.map(getValue);
        if (values.includes(null)) throw new NotConstant();
        return compute(...values);
      }
      default:
        throw new NotConstant();
    }
  }

  private locate(
    place: Exclude<Place, { kind: 'variable' }>,
    variables: Variables,
  ): [Record<string | number, Value>, string | number] {
    const holder = this.evaluate(
      place.kind === 'field' ? place.object : place.array,
      variables,
    ) as Record<string | number, Value> | null;
    const key =
      place.kind === 'field'
        ? getMemberKey(place.member)
        : Number(this.evaluate(place.index, variables));
    if (holder?.[key] === undefined) throw new NotConstant();
    return [holder, key];
  }

  private assign(
    { target, value: source }: Expression & { kind: 'assign' },
    variables: Variables,
  ): Value {
    if (target.kind !== 'variable') {
      const [holder, key] = this.locate(target, variables);
      return (holder[key] = this.evaluate(source, variables));
    }
    if (target.variable.storage !== 'temporary' && !variables.has(target.variable))
      throw new NotConstant();
    const value = this.evaluate(source, variables);
    variables.set(target.variable, value);
    return value;
  }

  private readConstant(variable: Variable): Value {
    if (!this.constants.has(variable)) {
      const initializer = requireValue(this.context.compilation.constantInitializers.get(variable));
      this.constants.set(variable, this.evaluate(initializer, new Map()));
    }
    return requireValue(this.constants.get(variable));
  }

  private call({ target }: Expression & { kind: 'call' }, values: Value[]): Value {
    const symbol = this.context.compilation.constexprFunctions.get(target);
    if (!symbol || ++this.callDepth > MAX_CALL_DEPTH) throw new NotConstant();
    bindFunctionBody(this.context, symbol);
    const completion = this.run(
      target.body,
      new Map(target.parameters.map((parameter, index) => [parameter, values[index]])),
    );
    this.callDepth--;
    if (completion?.kind !== 'return') throw new NotConstant();
    return completion.value;
  }

  private run(statements: readonly Statement[], variables: Variables): Completion {
    for (const node of statements) {
      const completion = this.runStatement(node, variables);
      if (completion) return completion;
    }
    return null;
  }

  private runStatement(node: Statement, variables: Variables): Completion {
    switch (node.kind) {
      case 'evaluate':
        this.evaluate(node.expression, variables);
        return null;
      case 'declare':
        variables.set(node.variable, this.evaluate(node.value, variables));
        return null;
      case 'block':
        return this.run(node.body, variables);
      case 'if':
        return this.run(
          this.evaluate(node.condition, variables) ? node.whenTrue : node.whenFalse,
          variables,
        );
      case 'loop':
        return this.runLoop(node, variables);
      case 'switch': {
        const value = this.evaluate(node.value, variables) as ConstantValue;
        const matchIndex = node.cases.findIndex(({ values }) => values.includes(value));
        const start =
          matchIndex >= 0 ? matchIndex : node.cases.findIndex(({ isDefault }) => isDefault);
        const completion =
          start < 0
            ? null
            : this.run(
                node.cases.slice(start).flatMap(({ body }) => body),
                variables,
              );
        return completion?.kind === 'break' && completion.label === node.label ? null : completion;
      }
      case 'break':
      case 'continue':
        return node;
      case 'return':
        return { kind: 'return', value: node.value ? this.evaluate(node.value, variables) : null };
      default:
        throw new NotConstant();
    }
  }

  private runLoop(
    { label, condition, update, body, isPostTest }: Statement & { kind: 'loop' },
    variables: Variables,
  ): Completion {
    for (
      let skipsTest = isPostTest;
      skipsTest || this.evaluate(condition ?? createConstant(true), variables);
      skipsTest = false
    ) {
      const completion = this.run(body, variables);
      if (completion && (completion.kind === 'return' || completion.label !== label))
        return completion;
      if (completion?.kind === 'break') break;
      if (update) this.evaluate(update, variables);
    }
    return null;
  }
}

/** Returns the value of `code`, or undefined if it is not known at compile time. */
export function findConstant(context: Context, code: Expression): ConstantValue | undefined {
  if (code.kind === 'constant') return code.value;
  try {
    const value = new ConstantEvaluator(context).evaluate(code, new Map());
    return typeof value === 'object' && value !== null ? undefined : value;
  } catch (error) {
    if (error instanceof NotConstant || error instanceof Fault) return undefined;
    throw error;
  }
}

export function requireConstant(context: Context, { type, code }: Operand): bigint {
  const value =
    (type.kind === 'arithmetic' && !isFloating(type)) || type.kind === 'enum'
      ? findConstant(context, code)
      : undefined;
  return BigInt(value ?? fail(context, 'constantRequired'));
}
