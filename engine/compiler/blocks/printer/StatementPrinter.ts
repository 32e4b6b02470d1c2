import { createCheckedConstant, createGameplayCall, createOperation } from '../checkedExpressions';
import type { CheckedBranch, CheckedExpression, CheckedStatement } from '../checkedNodes';
import { listStatements } from '../controlFlow';
import { ExpressionPrinter, referToVariable } from './ExpressionPrinter';
import { NameTable } from './NameTable';
import { createPrimary, fillTemplate, PRECEDENCE, printOperand } from './printedExpression';
import { printBraces, printComment } from './sourceLayout';

type StatementOf<Kind> = Extract<CheckedStatement, { kind: Kind }>;

/** Whether a list could change during a statement, which a `foreach` does not allow. */
function mayChangeList(statement: CheckedStatement): boolean {
  if (statement.kind !== 'evaluate') return statement.kind === 'wait';
  return statement.expression.kind !== 'gameplayCall';
}

/** Prints the statements of one method, as lines without indentation. */
export class StatementPrinter extends ExpressionPrinter {
  printStatements(nodes: readonly CheckedStatement[]): string[] {
    return nodes.flatMap((node) => [...printComment(node.comment), ...this.printStatement(node)]);
  }

  printBlock(head: string, body: readonly CheckedStatement[], firstLines: string[] = []): string[] {
    return printBraces(
      head,
      [...firstLines, ...this.printInScope(() => this.printStatements(body))],
      this.dialect.hasBraceOnOwnLine,
    );
  }

  /** The names that `print` declares are free again afterwards. */
  private printInScope(print: () => string[]): string[] {
    const outerNames = this.names;
    this.names = new NameTable(outerNames);
    const lines = print();
    this.names = outerNames;
    return lines;
  }

  private printValue(node: CheckedExpression): string {
    return this.printExpression(node).text;
  }

  private printStatement(node: CheckedStatement): string[] {
    const { dialect } = this;
    switch (node.kind) {
      case 'evaluate':
        return [`${this.printValue(node.expression)};`];
      case 'declare': {
        const value = this.printValue(node.value);
        return [
          `${dialect.typeNames[node.local.type]} ${this.declareLocal(node.local)} = ${value};`,
        ];
      }
      case 'assign':
        return [`${this.printAssignment(node)};`];
      case 'if':
        return this.printBranches(node.branches);
      case 'while':
        return this.printBlock(`while (${this.printValue(node.condition)})`, node.body);
      case 'repeat':
      case 'forRange':
        return this.printCountingLoop(node);
      case 'forEach':
        return this.printInScope(() => this.printForEach(node));
      case 'wait':
        return [
          `${node.seconds ? fillTemplate(dialect.wait, [this.printExpression(node.seconds)]) : dialect.waitFrame};`,
        ];
      case 'return':
        return [node.value ? `return ${this.printValue(node.value)};` : 'return;'];
      case 'break':
        return ['break;'];
      case 'comment':
        return [];
    }
  }

  private printAssignment({ target, value, isIncrement }: StatementOf<'assign'>): string {
    if (target.kind === 'variable')
      return this.printValue(
        createGameplayCall(
          isIncrement ? 'addToVariable' : 'writeVariable',
          referToVariable(target.variable),
          value,
        ),
      );
    return `${this.printValue({ ...target, type: target.local.type })} ${isIncrement ? '+=' : '='} ${this.printValue(value)}`;
  }

  private printBranches(branches: readonly CheckedBranch[]): string[] {
    const lines = printComment(branches[0].comment);
    branches.forEach(({ condition, body, comment }, index) => {
      const test = condition ? `if (${this.printValue(condition)})` : '';
      const keyword =
        index === 0 ? '' : this.dialect.hasBraceOnOwnLine ? 'else ' : `${lines.pop()} else `;
      lines.push(
        ...this.printBlock(
          (keyword + test).trimEnd(),
          body,
          index === 0 ? [] : printComment(comment),
        ),
      );
    });
    return lines;
  }

  /** A limit that could change during the loop is first copied into a local. */
  private printCountingLoop(node: StatementOf<'repeat' | 'forRange'>): string[] {
    const first = this.printExpression(
      node.kind === 'repeat' ? createCheckedConstant(0) : node.first,
    );
    const limitNode = node.kind === 'repeat' ? node.count : node.last;
    const limit = this.printExpression(limitNode);
    const isAssigned = (statement: CheckedStatement) =>
      statement.kind === 'assign' &&
      statement.target.kind === 'local' &&
      limitNode.kind === 'local' &&
      statement.target.local === limitNode.local;
    const isFixed =
      limitNode.kind === 'constant' ||
      (limitNode.kind === 'local' && !listStatements(node.body).some(isAssigned));
    const limitName = isFixed
      ? printOperand(limit, PRECEDENCE.sum)
      : this.createLocalName(node.kind === 'repeat' ? 'count' : 'last');
    const counterType = first.numericType === 'int' ? 'int' : 'double';
    const loop = this.printInScope(() => {
      const counter =
        node.kind === 'repeat'
          ? this.createLocalName('index')
          : this.declareLocal(node.local, counterType);
      return this.printBlock(
        `for (${counterType} ${counter} = ${first.text}; ${counter} ${node.kind === 'repeat' ? '<' : '<='} ${limitName}; ${counter}++)`,
        node.body,
      );
    });
    return isFixed
      ? loop
      : [
          `${limit.numericType === 'int' ? 'int' : 'double'} ${limitName} = ${limit.text};`,
          ...loop,
        ];
  }

  private printForEach({ local, list, body }: StatementOf<'forEach'>): string[] {
    const typeName = this.dialect.typeNames[local.type];
    const name = this.declareLocal(local);
    if (list.type === 'elementList' || !listStatements(body).some(mayChangeList))
      return this.printBlock(
        fillTemplate(this.dialect.forEach, [
          createPrimary(typeName),
          createPrimary(name),
          this.printExpression(list),
        ]),
        body,
      );
    const counter = { name: 'index', type: 'integer', origin: 'loop' } as const;
    const index = this.declareLocal(counter);
    const length = this.printValue(createOperation('getListLength', 'integer', list));
    const item = this.printValue(
      createOperation('getItem', 'any', list, { kind: 'local', type: 'integer', local: counter }),
    );
    return this.printBlock(`for (int ${index} = 0; ${index} < ${length}; ${index}++)`, body, [
      `${typeName} ${name} = ${item};`,
    ]);
  }
}
