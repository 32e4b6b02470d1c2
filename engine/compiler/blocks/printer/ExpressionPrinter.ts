import type { Local } from '../../../blocks/blockScope';
import type { FunctionDeclaration } from '../../../catalog/gameplayDeclarations';
import type { VariableRecord, VariableType } from '../../../project/records/variable';
import { createGameplayCall } from '../checkedExpressions';
import type { CheckedExpression } from '../checkedNodes';
import type { ClassMembers } from './ClassMembers';
import type { Dialect, NumericType } from './Dialect';
import { NameTable } from './NameTable';
import type { PrintedExpression } from './printedExpression';
import {
  castNumber,
  createPrimary,
  narrowNumber,
  PRECEDENCE,
  printNumber,
  printOperand,
} from './printedExpression';
import { printOperator } from './printOperator';
import { getReferenceName } from './referenceNames';
import { printText } from './sourceLayout';

const READ_FUNCTION_KEYS: Record<VariableType, string> = {
  number: 'readNumberVariable',
  text: 'readTextVariable',
  bool: 'readBooleanVariable',
  list: 'readListVariable',
};

export function referToVariable({ id }: VariableRecord): CheckedExpression {
  return { kind: 'constant', type: 'text', value: id, referenceType: 'variable' };
}

/** Drops the trailing arguments that code may omit. */
function omitDefaults(
  declaration: FunctionDeclaration,
  operands: CheckedExpression[],
): CheckedExpression[] {
  const parameter = declaration.parameters[operands.length - 1];
  const last = operands[operands.length - 1];
  if (declaration.isAccessor || !parameter?.isOptional) return operands;
  const value = last.kind === 'convert' ? last.operand : last;
  return value.kind === 'constant' && value.value === parameter.default
    ? omitDefaults(declaration, operands.slice(0, -1))
    : operands;
}

function joinArguments(values: PrintedExpression[]): string {
  return values.map(({ text }) => text).join(', ');
}

/** Prints the expressions of one method. */
export class ExpressionPrinter {
  protected readonly dialect: Dialect;
  protected names: NameTable;
  private readonly printedLocals = new Map<Local, PrintedExpression>();

  constructor(protected readonly members: ClassMembers) {
    this.dialect = members.dialect;
    this.names = new NameTable(members.names);
  }

  createLocalName(name: string): string {
    return this.dialect.formatVariableName(this.names.createName(name, 'value'));
  }

  declareLocal(
    local: Local,
    numericType: NumericType = local.type === 'integer' ? 'int' : 'double',
  ): string {
    const isNumber = local.type === 'number' || local.type === 'integer';
    const printed = createPrimary(
      this.createLocalName(local.name),
      isNumber ? numericType : undefined,
    );
    this.printedLocals.set(local, printed);
    return printed.text;
  }

  /** Lets the payload of another event of the same handler use the parameters that are declared. */
  aliasLocal(alias: Local, local: Local): void {
    this.printedLocals.set(alias, this.printedLocals.get(local) as PrintedExpression);
  }

  printExpression(node: CheckedExpression): PrintedExpression {
    const { dialect, members } = this;
    switch (node.kind) {
      case 'constant':
        return this.printConstant(node);
      case 'local':
        return this.printedLocals.get(node.local) as PrintedExpression;
      case 'variable':
        return this.printExpression(
          createGameplayCall(
            READ_FUNCTION_KEYS[node.variable.type],
            referToVariable(node.variable),
          ),
        );
      case 'self':
        return createPrimary(dialect.self);
      case 'element':
        return createPrimary(members.getElementField(node.element));
      case 'convert':
        return node.type === 'integer'
          ? castNumber(dialect, this.printExpression(node.operand), 'int')
          : this.printExpression(node.operand);
      case 'operator':
        return printOperator(dialect, {
          ...node,
          operandType: node.operands[0].type,
          operands: this.printOperands(node.operands),
        });
      case 'gameplayCall':
        return this.printGameplayCall(
          node.declaration,
          this.printOperands(omitDefaults(node.declaration, node.operands)),
        );
      case 'customCall':
        return createPrimary(
          `${members.getCustomBlockMethod(node.customBlock)}(${joinArguments(this.printOperands(node.operands))})`,
          node.type === 'number' ? 'double' : undefined,
        );
      case 'codeCall': {
        // A `number` parameter of the creator's code may be a `float`.
        const values = this.printOperands(node.operands).map((value, index) =>
          node.operands[index].type === 'number' ? narrowNumber(dialect, value, 'float') : value,
        );
        const numericType =
          node.type === 'integer' ? 'int' : node.type === 'number' ? 'double' : undefined;
        return createPrimary(
          `${node.signature.name.replace('.', dialect.scopeOperator)}(${joinArguments(values)})`,
          numericType,
        );
      }
    }
  }

  private printOperands(operands: CheckedExpression[]): PrintedExpression[] {
    return operands.map((operand) => this.printExpression(operand));
  }

  private printConstant({
    value,
    referenceType,
  }: Extract<CheckedExpression, { kind: 'constant' }>): PrintedExpression {
    if (typeof value === 'number') return printNumber(value);
    if (typeof value !== 'string')
      return createPrimary(value === null ? this.dialect.nullElement : String(value));
    const { reader, ownerId } = this.members;
    return {
      ...createPrimary(
        printText(referenceType ? getReferenceName(reader, ownerId, referenceType, value) : value),
      ),
      isLiteral: true,
    };
  }

  private printGameplayCall(
    declaration: FunctionDeclaration,
    operands: PrintedExpression[],
  ): PrintedExpression {
    const { dialect } = this;
    const { className, memberName, isAccessor, returns } = declaration;
    const isMethod = className === 'Element';
    const receiver = isMethod
      ? `${printOperand(operands[0], PRECEDENCE.primary)}.`
      : className + dialect.scopeOperator;
    const values = isMethod ? operands.slice(1) : operands;
    const numberType = dialect.getNumberType(declaration);
    const numericType =
      returns === 'integer' ? 'int' : returns === 'number' ? numberType : undefined;
    if (!isAccessor || !dialect.hasProperties)
      return createPrimary(
        `${receiver}${dialect.formatMemberName(memberName)}(${joinArguments(values)})`,
        numericType,
      );
    const property = receiver + memberName.replace(/^[gs]et/, '');
    return createPrimary(
      returns ? property : `${property} = ${narrowNumber(dialect, values[0], numberType).text}`,
      numericType,
    );
  }
}
