import type { ExpressionType } from '../../../blocks/declarations/BlockDeclaration';
import type { OperatorKey } from '../../../blocks/declarations/operatorBlocks';
import type { FunctionDeclaration } from '../../../catalog/gameplayDeclarations';

/** The operators that all three languages write with the same symbol. */
export type InfixKey =
  | 'add'
  | 'subtract'
  | 'multiply'
  | 'divide'
  | 'remainder'
  | 'equal'
  | 'notEqual'
  | 'less'
  | 'lessOrEqual'
  | 'greater'
  | 'greaterOrEqual'
  | 'and'
  | 'or'
  | 'join'
  | 'addVectors'
  | 'subtractVectors'
  | 'scaleVector';

/** Source text in which `$0`, `$1` and so on stand for operands. An operand before `.` or `[` is parenthesized as needed. */
export type Template = string;

export type NumericType = 'int' | 'float' | 'double';

export interface MethodSource {
  isHandler: boolean;
  /** The return type, the name and the parameter list. */
  signature: string;
  body: string[];
}

export interface ClassSource {
  name: string;
  /** Declarations without an access modifier. */
  publicFields: string[];
  privateFields: string[];
  methods: MethodSource[];
}

/** How one language spells what the printer needs. */
export interface Dialect {
  extension: string;
  typeNames: Record<ExpressionType, string>;
  /** Replaces `typeNames` in the parameters of an event handler. */
  payloadTypeNames: Partial<Record<ExpressionType, string>>;
  /** Each takes a name in camelCase. */
  formatMemberName(name: string): string;
  formatVariableName(name: string): string;
  /** What precedes a static member. */
  scopeOperator: string;
  hasBraceOnOwnLine: boolean;
  /** Whether a getter and a setter of the catalog form a property. */
  hasProperties: boolean;
  self: string;
  nullElement: string;
  wait: Template;
  waitFrame: string;
  /** `$0` is the type and `$1` the operand. */
  cast: Template;
  /** Makes a string literal usable as a receiver or as a left operand. */
  textObject: Template;
  /** Replaces `==` between texts. */
  textEquality?: Template;
  /** `$0` is the type, `$1` the name and `$2` the collection. */
  forEach: Template;
  /** An infix operator that has a template is written with it instead. */
  operators: Record<Exclude<OperatorKey, InfixKey | 'not'>, Template> &
    Partial<Record<InfixKey, Template>>;
  /** The type of a vector's components, and of the factor that scales one. */
  componentType: NumericType;
  /** The type of a catalog function's `number` result, and of a property's value. */
  getNumberType(declaration: FunctionDeclaration): NumericType;
  printClass(source: ClassSource): string[];
}
