import type { Expression, IrFunction, Statement, Variable } from '../ir/nodes';
import { emitLiteral } from './emitLiteral';
import { ExpressionEmitter } from './ExpressionEmitter';
import type { ProgramSymbols } from './ProgramSymbols';

type StatementOf<Kind> = Extract<Statement, { kind: Kind }>;

/** The number of loop iterations, or of calls, between two looks at the clock. */
export const POLL_INTERVAL = 1024;

/**
 * Emits one function. The local `at` holds the index of the current source location, and a `catch`
 * around the body reports it, so attribution costs nothing until something fails. The local
 * `iterations` counts the iterations of all of the function's loops.
 */
export class FunctionEmitter {
  readonly expressions: ExpressionEmitter;
  hasLoop = false;
  private hasLocation = false;
  private readonly body: string;

  constructor(
    private readonly symbols: ProgramSymbols,
    private readonly target: IrFunction,
  ) {
    this.expressions = new ExpressionEmitter(symbols, (nested) => {
      const emitter = new FunctionEmitter(symbols, nested);
      const { callees, hasIndirectCall } = emitter.expressions;
      return emitter.emitFunction('', hasIndirectCall || callees.size > 0);
    });
    this.body = this.emitStatements(target.body);
  }

  /** With `chargesCalls`, each call counts towards the next look at the clock. */
  emitFunction(name: string, chargesCalls: boolean): string {
    const { expressions, symbols, target } = this;
    const parameterNames = target.parameters.map((parameter) =>
      expressions.getVariableName(parameter),
    );
    const localNames = [...expressions.temporaryNames];
    if (this.hasLoop) localNames.push('iterations=0');
    if (this.hasLocation) localNames.push('at=-1');
    const prologue = [
      localNames.length > 0 ? `let ${localNames.join(',')};` : '',
      ...target.parameters.map((parameter) => this.emitCellConversion(parameter)),
      chargesCalls
        ? `if(--calls<0)calls=${POLL_INTERVAL},${symbols.getLibraryName('checkBudget')}();`
        : '',
    ].join('');
    const body = this.hasLocation ? `try{${this.body}}${this.emitLocatingCatch()}` : this.body;
    return `function${target.isGenerator ? '*' : ''} ${name}(${parameterNames.join(',')}){${prologue}${body}}`;
  }

  private emitCellConversion(variable: Variable): string {
    const name = this.expressions.getVariableName(variable);
    return variable.isAddressTaken ? `${name}={value:${name}};` : '';
  }

  private emitLocatingCatch(): string {
    this.hasLocation = true;
    return `catch(error){throw ${this.symbols.getLibraryName('locateError')}(error,at)}`;
  }

  private emitStatements(statements: Statement[]): string {
    let code = '';
    for (const statement of statements) {
      const location = this.emitLocation(statement);
      code += `${location && `${location};`}${this.emitStatement(statement)}\n`;
    }
    return code;
  }

  private emitLocation({ location }: Statement): string {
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
          ? `throw ${expressions.emit(node.expression.operand)};`
          : `${expressions.emit(node.expression)};`;
      case 'declare': {
        const value = expressions.emit(node.value);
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
        return this.emitLoop(node);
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

  private emitLoop(node: StatementOf<'loop'>): string {
    this.hasLoop = true;
    const location = this.emitLocation(node);
    const emitClause = (clause?: Expression) =>
      clause ? `${location && `${location},`}${this.expressions.emit(clause)}` : '';
    const poll = `if(++iterations>${POLL_INTERVAL}){iterations=0;${location};${this.symbols.getLibraryName('checkBudget')}()}`;
    const label = this.symbols.labels.getName(node.label);
    const body = `{${poll}${this.emitStatements(node.body)}}`;
    return node.isPostTest
      ? `${label}:do${body}while(${[emitClause(node.update), emitClause(node.condition) || 'true'].filter(Boolean).join(',')});`
      : `${label}:for(;${emitClause(node.condition)};${emitClause(node.update)})${body}`;
  }

  /** A case's variables are declared before the switch, because a later case may use them. */
  private emitSwitch(node: StatementOf<'switch'>): string {
    const declarations: Statement[] = [];
    const hoistDeclaration = (statement: Statement): Statement => {
      if (statement.kind !== 'declare') return statement;
      const { variable, value, location } = statement;
      declarations.push({ kind: 'declare', variable, value: { kind: 'constant', value: null } });
      return {
        kind: 'evaluate',
        location,
        expression: { kind: 'assign', target: { kind: 'variable', variable }, value },
      };
    };
    const cases = node.cases.map(({ values, isDefault, body }) => {
      const heads =
        values.map((value) => `case ${emitLiteral(value)}:`).join('') +
        (isDefault ? 'default:' : '');
      return heads && heads + this.emitStatements(body.map(hoistDeclaration));
    });
    const label = this.symbols.labels.getName(node.label);
    return `{${this.emitStatements(declarations)}${label}:switch(${this.expressions.emit(node.value)}){${cases.join('')}}}`;
  }

  private emitTry({ body, handler, finalizer }: StatementOf<'try'>): string {
    let code = this.emitStatements(body);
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
