import { readVariable } from '../ir/builders';
import { hoistDeclarations } from '../ir/hoistDeclarations';
import type { IrFunction, Statement, Variable } from '../ir/nodes';
import type { CostAnalysis } from './CostSummary';
import { emitLiteral } from './emitLiteral';
import { ExpressionEmitter } from './ExpressionEmitter';
import type { LoopHost } from './LoopEmitter';
import { LoopEmitter, POLL_INTERVAL } from './LoopEmitter';
import type { ProgramSymbols } from './ProgramSymbols';

type StatementOf<Kind> = Extract<Statement, { kind: Kind }>;

/** Stands for text that depends on the whole program. No literal contains this character. */
const PLACEHOLDER = /\u00a7(\d+)\u00a7/g;

/**
 * Emits one function. The local `at` holds the index of the current source location, and a `catch`
 * around the body reports it, so attribution costs nothing until something fails.
 */
export class FunctionEmitter implements LoopHost {
  readonly expressions: ExpressionEmitter;
  private hasLocation = false;
  private readonly loops: LoopEmitter;
  private readonly deferredParts: ((analysis: CostAnalysis) => string)[] = [];
  private readonly body: string;

  constructor(
    private readonly symbols: ProgramSymbols,
    private readonly target: IrFunction,
  ) {
    this.expressions = new ExpressionEmitter(symbols, (nested) => {
      const emitter = new FunctionEmitter(symbols, nested);
      return this.defer((analysis) => emitter.emitFunction('', analysis));
    });
    this.loops = new LoopEmitter(symbols, this);
    this.body = this.emitStatements(target.body);
  }

  /** Call it once every function of the program has its emitter. */
  emitFunction(name: string, analysis: CostAnalysis): string {
    const { expressions, symbols, target } = this;
    const statements = this.resolveDeferred(this.body, analysis);
    const parameterNames = target.parameters.map((parameter) =>
      expressions.getVariableName(parameter),
    );
    const localNames = [...expressions.temporaryNames];
    if (expressions.cost.hasLoop) localNames.push('iterations=0');
    if (this.hasLocation) localNames.push('at=-1');
    const prologue = [
      localNames.length > 0 ? `let ${localNames.join(',')};` : '',
      ...target.parameters.map((parameter) => this.emitCellConversion(parameter)),
      analysis.isShallow(expressions.cost)
        ? ''
        : `if(--calls<0)calls=${POLL_INTERVAL},${symbols.getLibraryName('checkBudget')}();`,
    ].join('');
    const body =
      this.hasLocation && !analysis.isInfallible(expressions.cost)
        ? `try{${statements}}${this.emitLocatingCatch()}`
        : statements;
    return `function${target.isGenerator ? '*' : ''} ${name}(${parameterNames.join(',')}){${prologue}${body}}`;
  }

  defer(emit: (analysis: CostAnalysis) => string): string {
    return `\u00a7${this.deferredParts.push(emit) - 1}\u00a7`;
  }

  private resolveDeferred(code: string, analysis: CostAnalysis): string {
    return code.replace(PLACEHOLDER, (_placeholder, index: string) =>
      this.resolveDeferred(this.deferredParts[Number(index)](analysis), analysis),
    );
  }

  private emitCellConversion(variable: Variable): string {
    const name = this.expressions.getVariableName(variable);
    return variable.isAddressTaken ? `${name}={value:${name}};` : '';
  }

  private emitLocatingCatch(): string {
    this.hasLocation = true;
    return `catch(error){throw ${this.symbols.getLibraryName('locateError')}(error,at)}`;
  }

  emitStatements(statements: Statement[]): string {
    let code = '';
    let currentLocation = '';
    for (const statement of statements) {
      const location = this.emitLocation(statement);
      code += `${location && location !== currentLocation ? `${location};` : ''}${this.emitStatement(statement)}\n`;
      currentLocation =
        statement.kind === 'evaluate' || statement.kind === 'declare' ? location : '';
    }
    return code;
  }

  emitLocation({ location }: Statement): string {
    if (!location) return '';
    this.hasLocation = true;
    return `at=${this.symbols.getLocationIndex(location)}`;
  }

  private emitStatement(node: Statement): string {
    const { expressions } = this;
    const { labels } = this.symbols;
    switch (node.kind) {
      case 'evaluate':
        return node.expression.kind === 'throw'
          ? `throw ${expressions.emitThrown(node.expression.operand)};`
          : `${expressions.emit(node.expression)};`;
      case 'declare': {
        const value = expressions.emit(node.value);
        expressions.cost.addAssignment(readVariable(node.variable));
        const name = expressions.getVariableName(node.variable);
        return node.variable.isAddressTaken
          ? `const ${name}={value:${value}};`
          : `let ${name}=${value};`;
      }
      case 'block':
        return `${node.label ? `${labels.getName(node.label)}:` : ''}{${this.emitStatements(node.body)}}`;
      case 'if': {
        const head = `if(${expressions.emit(node.condition)}){${this.emitStatements(node.whenTrue)}}`;
        return node.whenFalse.length > 0
          ? `${head}else{${this.emitStatements(node.whenFalse)}}`
          : head;
      }
      case 'loop':
        return this.loops.emitLoop(node);
      case 'switch':
        return this.emitSwitch(node);
      case 'break':
      case 'continue':
        return `${node.kind} ${labels.getName(node.label)};`;
      case 'return':
        return node.value ? `return ${expressions.emit(node.value)};` : 'return;';
      case 'try':
        return this.emitTry(node);
    }
  }

  /** A case's variables are declared before the switch, because a later case may use them. */
  private emitSwitch(node: StatementOf<'switch'>): string {
    const declarations: Statement[] = [];
    const cases = node.cases.map(({ values, isDefault, body }) => {
      const heads =
        values.map((value) => `case ${emitLiteral(value)}:`).join('') +
        (isDefault ? 'default:' : '');
      return heads && heads + this.emitStatements(hoistDeclarations(body, declarations));
    });
    const label = this.symbols.labels.getName(node.label);
    return `{${this.emitStatements(declarations)}${label}:switch(${this.expressions.emit(node.value)}){${cases.join('')}}}`;
  }

  private emitTry({ body, handler, finalizer }: StatementOf<'try'>): string {
    let code = this.emitStatements(body);
    this.expressions.cost.hasUnknownFlow = true;
    if (handler) {
      this.hasLocation = true;
      const name = this.expressions.getVariableName(handler.variable);
      const declaration = `let ${name}=${this.symbols.getLibraryName('catchError')}(error,at);${this.emitCellConversion(handler.variable)}`;
      code = `try{${code}}catch(error){${declaration}${this.emitStatements(handler.body)}}`;
    }
    // The error is located before the finalizer runs, which moves `at`.
    return finalizer
      ? `try{${code}}${this.emitLocatingCatch()}finally{${this.emitStatements(finalizer)}}`
      : `{${code}}`;
  }
}
