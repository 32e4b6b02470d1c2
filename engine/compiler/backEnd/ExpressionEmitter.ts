import type { ArrayStorage, Expression, IrFunction, Place, Variable } from '../ir/nodes';
import { CostSummary } from './CostSummary';
import { emitArithmetic, emitConversion, emitUnary, emitWrapped } from './emitArithmetic';
import { emitLiteral } from './emitLiteral';
import type { ProgramSymbols } from './ProgramSymbols';
import { checkExternalName, CONSTRUCTED_OBJECT } from './ProgramSymbols';

type ExpressionOf<Kind> = Extract<Expression, { kind: Kind }>;

const TYPED_ARRAY_NAMES: Record<Exclude<ArrayStorage, 'any'>, string> = {
  int8: 'Int8Array',
  uint8: 'Uint8Array',
  int16: 'Int16Array',
  uint16: 'Uint16Array',
  int32: 'Int32Array',
  uint32: 'Uint32Array',
  int64: 'BigInt64Array',
  uint64: 'BigUint64Array',
  float32: 'Float32Array',
  float64: 'Float64Array',
};

function needsDivisorGuard(node: ExpressionOf<'arithmetic'>): boolean {
  const isDivision = node.operator === '/' || node.operator === '%';
  const hasVariableDivisor = isDivision && node.type === 'int32' && node.right.kind !== 'constant';
  return hasVariableDivisor || !!node.checksDivisionOverflow;
}

/** What holds throughout one version of an innermost loop. */
interface LoopFacts {
  knownValues: ReadonlyMap<Variable, boolean>;
  /** The identifier that has the value of a field, by the code that reads the field. */
  hoistedNames: ReadonlyMap<string, string>;
}

/** Emits the expressions of one function. Each result is safe as an operand of any operator. */
export class ExpressionEmitter {
  /** The identifiers that the function must declare at its start. */
  readonly temporaryNames = new Set<string>();
  /** Receives what each emitted expression does. */
  cost = new CostSummary();
  loopFacts: LoopFacts | null = null;

  constructor(
    private readonly symbols: ProgramSymbols,
    private readonly emitClosure: (target: IrFunction) => string,
  ) {}

  emit(node: Expression): string {
    const { symbols } = this;
    this.cost.addExpression(node);
    switch (node.kind) {
      case 'constant':
        return emitLiteral(node.value);
      case 'variable':
        return this.emitTarget(node);
      case 'field': {
        const code = this.emitTarget(node);
        return this.loopFacts?.hoistedNames.get(code) ?? code;
      }
      case 'element':
        return this.emitElementRead(node);
      case 'assign':
        return `(${this.emitTarget(node.target)}=${this.emit(node.value)})`;
      case 'reference':
        return this.emitReference(node.target);
      case 'arithmetic':
        if (needsDivisorGuard(node)) return this.emitGuardedDivision(node);
        return emitArithmetic(
          node.operator,
          node.type,
          this.emit(node.left),
          this.emit(node.right),
          symbols.getLibraryName,
        );
      case 'unary':
        return emitUnary(node.operator, node.type, this.emit(node.operand));
      case 'convert':
        return emitConversion(node.from, node.to, this.emit(node.operand), symbols.getLibraryName);
      case 'compare': {
        const isEquality = node.operator === '==' || node.operator === '!=';
        return `(${this.emit(node.left)}${node.operator}${isEquality ? '=' : ''}${this.emit(node.right)})`;
      }
      case 'logical':
        return `(${this.emit(node.left)}${node.operator}${this.emit(node.right)})`;
      case 'not':
        return `(!${this.emit(node.operand)})`;
      case 'concatenate':
        return `(${node.parts.map((part) => this.emit(part)).join('+') || '""'})`;
      case 'conditional':
        return this.emitConditional(node);
      case 'sequence':
        return `(${this.emitList([...node.effects, node.result])})`;
      case 'call':
        return this.emitDirectCall(node);
      case 'callClosure':
        return `(0,${this.emit(node.callee)})(${this.emitList(node.arguments)})`;
      case 'callVirtual':
        return this.emitVirtualCall(node);
      case 'callLibrary':
        return `${symbols.getLibraryName(node.name)}(${this.emitList(node.arguments)})`;
      case 'callExternal':
        return `${this.emitObject(node.receiver)}.${checkExternalName(node.name)}(${this.emitList(node.arguments)})`;
      case 'callGameplay':
        return `${symbols.gameplayFunctions.getName(node.key)}(${this.emitList(node.arguments)})`;
      case 'closure':
        return `(${this.emitClosure(node.target)})`;
      case 'functionValue':
        return symbols.functions.getName(node.target);
      case 'newObject':
        return `new ${symbols.classes.getName(node.class)}()`;
      case 'copy':
        if (node.class.isImmutable) return this.emit(node.operand);
        return `${symbols.copiedClasses.getName(node.class)}(${this.emit(node.operand)})`;
      case 'classValue':
        return `${symbols.classes.getName(node.class)}.prototype`;
      case 'isInstance': {
        const operand = this.emitObject(node.operand);
        const holder = node.mayBeNative
          ? `${symbols.getLibraryName('getClassOf')}(${operand})`
          : operand;
        return `(${holder}?.${symbols.classMarkers.getName(node.class)}===true)`;
      }
      case 'record':
        return `({${node.fields.map(({ member, value }) => `${symbols.getMemberName(member)}:${this.emit(value)}`).join(',')}})`;
      case 'arrayLiteral': {
        const elements = `[${this.emitList(node.elements)}]`;
        return node.storage === 'any'
          ? elements
          : `new ${TYPED_ARRAY_NAMES[node.storage]}(${elements})`;
      }
      case 'newArray':
        return this.emitNewArray(node);
      case 'yield':
        return `(yield${node.isDelegated ? '*' : ''} ${this.emit(node.operand)})`;
      case 'throw':
        return `${symbols.getLibraryName('throwValue')}(${this.emitThrown(node.operand)})`;
    }
  }

  /** Creating an exception ends the function, so it does not count towards the function's cost. */
  emitThrown(node: Expression): string {
    this.cost.canFail = true;
    return this.emitUncounted(node);
  }

  /** Emits `node` apart from the current summary and loop. */
  emitUncounted(node: Expression): string {
    const { cost, loopFacts } = this;
    this.cost = new CostSummary();
    this.loopFacts = null;
    const code = this.emit(node);
    this.cost = cost;
    this.loopFacts = loopFacts;
    return code;
  }

  /** Returns the identifier of a variable, which names its cell if its address is taken. */
  getVariableName(variable: Variable): string {
    if (variable === CONSTRUCTED_OBJECT) return 'this';
    if (variable.storage === 'global') return this.symbols.globals.getName(variable);
    const name = this.symbols.locals.getName(variable);
    if (variable.storage === 'temporary')
      this.temporaryNames.add(variable.isAddressTaken ? `${name}={value:null}` : name);
    return name;
  }

  private emitList(nodes: Expression[]): string {
    return nodes.map((node) => this.emit(node)).join(',');
  }

  private emitObject(node: Expression): string {
    const code = this.emit(node);
    return /^\d/.test(code) ? `(${code})` : code;
  }

  private createTemporaryName(): string {
    const name = `t${this.temporaryNames.size}`;
    this.temporaryNames.add(name);
    return name;
  }

  /** Returns the code that evaluates `node`, and the code that gives the same value again. */
  private emitReusable(node: Expression): [first: string, later: string] {
    const code = this.emitObject(node);
    if (node.kind === 'constant' || node.kind === 'variable') return [code, code];
    const name = this.createTemporaryName();
    return [`(${name}=${code})`, name];
  }

  private emitConditional({ condition, whenTrue, whenFalse }: ExpressionOf<'conditional'>): string {
    const value =
      condition.kind === 'variable'
        ? this.loopFacts?.knownValues.get(condition.variable)
        : undefined;
    return value === undefined
      ? `(${this.emit(condition)}?${this.emit(whenTrue)}:${this.emit(whenFalse)})`
      : this.emit(value ? whenTrue : whenFalse);
  }

  /** The test for a positive divisor also spares the engine its own tests for 0 and -1. */
  private emitGuardedDivision(node: ExpressionOf<'arithmetic'>): string {
    const { getLibraryName } = this.symbols;
    const [dividend, divisor] = [this.createTemporaryName(), this.createTemporaryName()];
    const operands = `${dividend}=${this.emit(node.left)},${divisor}=${this.emit(node.right)}`;
    const check = node.checksDivisionOverflow
      ? `${getLibraryName('checkDivisor')}(${dividend},${divisor})`
      : `${divisor}||${getLibraryName('throwDivideByZero')}()`;
    const quotient = emitWrapped(`${dividend}${node.operator}${divisor}`, node.type);
    return `(${operands},${divisor}>0?${quotient}:(${check},${quotient}))`;
  }

  private emitTarget(place: Place): string {
    if (place.kind === 'variable') {
      const name = this.getVariableName(place.variable);
      return place.variable.isAddressTaken ? `${name}.value` : name;
    }
    if (place.kind === 'field')
      return `${this.emitObject(place.object)}.${this.symbols.getMemberName(place.member)}`;
    const [array, index] = this.emitElementOperands(place);
    return `${array}[${index}]`;
  }

  /** A read outside the array gives `undefined`, so the engine's own bounds check is the only one. */
  private emitElementOperands(node: ExpressionOf<'element'>): [array: string, index: string] {
    if (node.isUnchecked) return [this.emitObject(node.array), this.emit(node.index)];
    const [array, sameArray] = this.emitReusable(node.array);
    const [index, sameIndex] = this.emitReusable(node.index);
    const fail = `${this.symbols.getLibraryName('throwIndexOutOfRange')}(${sameIndex},${sameArray}.length)`;
    return [array, `${sameArray}[${index}]!==undefined?${sameIndex}:${fail}`];
  }

  private emitElementRead(node: ExpressionOf<'element'>): string {
    if (node.isUnchecked) return this.emitTarget(node);
    const [array, sameArray] = this.emitReusable(node.array);
    const [index, sameIndex] = this.emitReusable(node.index);
    const value = this.createTemporaryName();
    const fail = `${this.symbols.getLibraryName('throwIndexOutOfRange')}(${sameIndex},${sameArray}.length)`;
    return `((${value}=${array}[${index}])!==undefined?${value}:${fail})`;
  }

  private emitReference(place: Place): string {
    if (place.kind === 'variable') return this.getVariableName(place.variable);
    if (place.kind === 'field') this.symbols.referencedMembers.add(place.member);
    const operands =
      place.kind === 'field'
        ? [this.emit(place.object), emitLiteral(this.symbols.getMemberName(place.member))]
        : this.emitElementOperands(place);
    return `${this.symbols.getLibraryName('createSlotReference')}(${operands.join(',')})`;
  }

  /** An object that is allocated after its constructor's arguments is initialized without barriers. */
  private emitDirectCall({ target, arguments: values }: ExpressionOf<'call'>): string {
    const name = this.symbols.functions.getName(target);
    const [first, ...others] = values;
    if (
      first?.kind !== 'newObject' ||
      others.every(({ kind }) => kind === 'constant' || kind === 'variable')
    )
      return `${name}(${this.emitList(values)})`;
    const temporaryNames = others.map(() => this.createTemporaryName());
    const assignments = others.map(
      (value, index) => `${temporaryNames[index]}=${this.emit(value)}`,
    );
    return `(${assignments.join(',')},${name}(${[this.emit(first), ...temporaryNames].join(',')}))`;
  }

  private emitVirtualCall(node: ExpressionOf<'callVirtual'>): string {
    const [receiver, sameReceiver] = this.emitReusable(node.receiver);
    const name = this.symbols.getMemberName(node.selector);
    const method = node.mayBeNative
      ? `(${receiver}.${name}??${this.symbols.getLibraryName('getClassOf')}(${sameReceiver}).${name})`
      : `${receiver}.${name}`;
    const values = [sameReceiver, ...node.arguments.map((value) => this.emit(value))];
    // The temporary would keep the result of a call alive until the function returns.
    if (node.receiver.kind === 'call') values.push(`${sameReceiver}=null`);
    return `${method}(${values.join(',')})`;
  }

  private emitNewArray({ storage, length, fill }: ExpressionOf<'newArray'>): string {
    const { getLibraryName } = this.symbols;
    const count = `${getLibraryName('checkArrayLength')}(${this.emit(length)})`;
    if (storage !== 'any') return `new ${TYPED_ARRAY_NAMES[storage]}(${count})`;
    return !fill || fill.kind === 'constant'
      ? `new Array(${count}).fill(${emitLiteral(fill?.value ?? null)})`
      : `${getLibraryName('generateArray')}(${count},${this.emitClosure({ parameters: [], body: [{ kind: 'return', value: fill }] })})`;
  }
}
