import { LENGTH } from '../ir/builders';
import type { Expression, IrFunction, Member, Place, Variable } from '../ir/nodes';
import { isFloatType } from '../ir/numericTypes';

/** Library functions that take about as long as an arithmetic operation, or do not return. */
const QUICK_LIBRARY_FUNCTIONS =
  /^(throw\w+|truncateToInt32|checkArrayStore|getCharacterAt|abs|min|max|sqrt|floor|ceil|trunc|sin|cos|exp|log|pow|atan2)$/;

/** Calls that end within this depth, with no loop around them, need no budget check of their own. */
const MAX_SHALLOW_CALL_DEPTH = 3;

const INFALLIBLE_KINDS = new Set<Expression['kind']>([
  'constant',
  'variable',
  'assign',
  'unary',
  'compare',
  'logical',
  'not',
  'conditional',
  'sequence',
  'call',
  'newObject',
]);

function canFail(node: Expression): boolean {
  if (node.kind === 'field')
    return node.object.kind !== 'variable' || !node.object.variable.isNeverNull;
  if (node.kind === 'arithmetic')
    return (
      !isFloatType(node.type) &&
      (node.type === 'bigInteger' || node.operator === '/' || node.operator === '%')
    );
  return !INFALLIBLE_KINDS.has(node.kind);
}

/** What a function or a loop does, as far as its checks depend on it. */
export class CostSummary {
  readonly callees = new Set<IrFunction>();
  readonly assignmentCounts = new Map<Variable, number>();
  readonly assignedMembers = new Set<Member>();
  /** The reads of a field of a variable. */
  readonly fieldReads: Extract<Place, { kind: 'field' }>[] = [];
  hasLoop = false;
  /** Whether an operation other than a direct call can throw. */
  canFail = false;
  /** A call of an unknown function, or a handler that can resume after a failed call. */
  hasUnknownFlow = false;
  /** An operation whose time depends on its operands or on the host. */
  hasSlowOperation = false;

  addExpression(node: Expression): void {
    if (node.kind === 'call') this.callees.add(node.target);
    if (node.kind === 'assign') this.addAssignment(node.target);
    if (node.kind === 'field' && node.object.kind === 'variable') this.fieldReads.push(node);
    this.canFail ||= canFail(node) || (node.kind === 'assign' && canFail(node.target));
    this.hasUnknownFlow ||= node.kind === 'callClosure' || node.kind === 'callVirtual';
    this.hasSlowOperation ||=
      node.kind === 'closure' ||
      node.kind === 'callGameplay' ||
      node.kind === 'callExternal' ||
      node.kind === 'newArray' ||
      node.kind === 'yield' ||
      (node.kind === 'callLibrary' && !QUICK_LIBRARY_FUNCTIONS.test(node.name)) ||
      (node.kind === 'arithmetic' && node.type === 'bigInteger');
  }

  addSummary(inner: CostSummary): void {
    for (const callee of inner.callees) this.callees.add(callee);
    this.canFail ||= inner.canFail;
    this.hasLoop ||= inner.hasLoop;
    this.hasUnknownFlow ||= inner.hasUnknownFlow;
    this.hasSlowOperation ||= inner.hasSlowOperation;
  }

  addAssignment(target: Place): void {
    if (target.kind === 'field')
      this.assignedMembers.add(target.member.externalName === 'length' ? LENGTH : target.member);
    // An unchecked write can append to a plain array.
    if (target.kind === 'element' && target.isUnchecked) this.assignedMembers.add(LENGTH);
    if (target.kind === 'variable')
      this.assignmentCounts.set(
        target.variable,
        (this.assignmentCounts.get(target.variable) ?? 0) + 1,
      );
  }
}

/** Answers for the summaries of a whole program. */
export class CostAnalysis {
  constructor(private readonly findSummary: (target: IrFunction) => CostSummary | undefined) {}

  /** Whether the code makes a bounded number of calls, so that calling it need not be counted. */
  isShallow(summary: CostSummary | undefined, depth = MAX_SHALLOW_CALL_DEPTH): boolean {
    if (!summary || summary.hasUnknownFlow) return false;
    return (
      summary.callees.size === 0 ||
      (depth > 0 &&
        !summary.hasLoop &&
        [...summary.callees].every((callee) => this.isShallow(this.findSummary(callee), depth - 1)))
    );
  }

  /** Whether no error can come out of the code, so that it needs no locating. */
  isInfallible(summary: CostSummary | undefined, depth = MAX_SHALLOW_CALL_DEPTH): boolean {
    if (!summary || summary.canFail || summary.hasLoop) return false;
    return [...summary.callees].every(
      (callee) => depth > 0 && this.isInfallible(this.findSummary(callee), depth - 1),
    );
  }

  /** Whether code for which `isQuick` holds can assign `member` of any object. */
  canAssign(summary: CostSummary | undefined, member: Member): boolean {
    if (!summary || summary.assignedMembers.has(member)) return true;
    return [...summary.callees].some((callee) => this.canAssign(this.findSummary(callee), member));
  }

  /** Whether the code takes a short, fixed time. */
  isQuick(summary: CostSummary | undefined, depth = MAX_SHALLOW_CALL_DEPTH): boolean {
    if (!summary || summary.hasUnknownFlow || summary.hasLoop || summary.hasSlowOperation)
      return false;
    return [...summary.callees].every(
      (callee) => depth > 0 && this.isQuick(this.findSummary(callee), depth - 1),
    );
  }
}
