import type { Local } from '../../blocks/blockScope';
import type { ExpressionType } from '../../blocks/declarations/BlockDeclaration';
import type { OperatorKey } from '../../blocks/declarations/operatorBlocks';
import type { FunctionDeclaration, ValueType } from '../../catalog/gameplayDeclarations';
import type { JsonObject } from '../../project/primitives';
import type { CustomBlockRecord, EventBlockRecord } from '../../project/records/blocks';
import type { ElementRecord } from '../../project/records/element';
import type { VariableRecord } from '../../project/records/variable';
import type { Problem } from '../diagnostics/DiagnosticList';
import type { SharedSignature } from '../languageFrontEnd';

// The checked form of blocks: references are resolved, conversions are explicit and disabled blocks
// are gone. It is the input of both the lowering to IR and the source printer.

export type Storage =
  { kind: 'variable'; variable: VariableRecord } | { kind: 'local'; local: Local };

/** The `type` of a call that returns nothing is `any`. */
export type CheckedExpression = { type: ExpressionType } & (
  | Storage
  /** `referenceType` is set if the value is the id of a record. Null is no element. */
  | { kind: 'constant'; value: number | boolean | string | null; referenceType?: ValueType }
  | { kind: 'self' }
  | { kind: 'element'; element: ElementRecord }
  /** Between `number` and `integer`, or to `any`. Other conversions are gameplay calls. */
  | { kind: 'convert'; operand: CheckedExpression }
  | { kind: 'operator'; key: OperatorKey; operands: CheckedExpression[] }
  | { kind: 'gameplayCall'; declaration: FunctionDeclaration; operands: CheckedExpression[] }
  | { kind: 'customCall'; customBlock: CustomBlockRecord; operands: CheckedExpression[] }
  | { kind: 'codeCall'; signature: SharedSignature; operands: CheckedExpression[] }
);

export interface CheckedBranch {
  blockId: string;
  /** Null in an `else`. */
  condition: CheckedExpression | null;
  body: CheckedStatement[];
  comment?: string;
}

export type StatementContent =
  | { kind: 'evaluate'; expression: CheckedExpression }
  | { kind: 'declare'; local: Local; value: CheckedExpression }
  | { kind: 'assign'; target: Storage; value: CheckedExpression; isIncrement: boolean }
  | { kind: 'if'; branches: CheckedBranch[] }
  | { kind: 'while'; condition: CheckedExpression; body: CheckedStatement[] }
  /** `count` and `last` are evaluated once. */
  | { kind: 'repeat'; count: CheckedExpression; body: CheckedStatement[] }
  | {
      kind: 'forRange';
      local: Local;
      first: CheckedExpression;
      last: CheckedExpression;
      body: CheckedStatement[];
    }
  /** Goes by index, so the body may change the list. */
  | { kind: 'forEach'; local: Local; list: CheckedExpression; body: CheckedStatement[] }
  /** Null waits for the next frame. */
  | { kind: 'wait'; seconds: CheckedExpression | null }
  | { kind: 'return'; value: CheckedExpression | null }
  | { kind: 'break' }
  | { kind: 'comment' };

export type CheckedStatement = StatementContent & { blockId: string; comment?: string };

export interface CodeCall {
  blockId: string;
  signature: SharedSignature;
}

export interface CheckedFunction {
  /** An event's payload, or a custom block's parameters. */
  parameters: readonly Local[];
  body: CheckedStatement[];
  /** Whether it waits, or calls a custom block that does. */
  canWait: boolean;
  /** The ids of the custom blocks that it calls. */
  calleeIds: ReadonlySet<string>;
  codeCalls: readonly CodeCall[];
  problems: Problem[];
}

export interface CheckedEvent extends CheckedFunction {
  record: EventBlockRecord;
  eventKey: string;
  filters: JsonObject;
  /** If set, the body runs only in a frame in which this changes from false to true. */
  trigger: CheckedExpression | null;
}

export interface CheckedCustomBlock extends CheckedFunction {
  record: CustomBlockRecord;
}
