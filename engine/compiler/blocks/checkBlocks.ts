import { createScriptScope } from '../../blocks/blockScope';
import type { JsonObject } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { CustomBlockRecord, EventBlockRecord } from '../../project/records/blocks';
import type { Problem } from '../diagnostics/DiagnosticList';
import { createDefaultValue } from './checkedExpressions';
import type { CheckedCustomBlock, CheckedEvent } from './checkedNodes';
import { canCompleteLast } from './controlFlow';
import type { CodeCall } from './ExpressionChecker';
import { StatementChecker } from './StatementChecker';

export interface CheckedBlocks {
  events: CheckedEvent[];
  customBlocks: Map<string, CheckedCustomBlock>;
  codeCalls: CodeCall[];
  problems: Problem[];
}

function checkCustomBlock(
  checker: StatementChecker,
  reader: ProjectReader,
  record: CustomBlockRecord,
): CheckedCustomBlock {
  const scope = createScriptScope(reader, record);
  const body = checker.checkStatements(scope, record.body);
  if (record.returnType && canCompleteLast(body))
    body.push({ kind: 'return', blockId: record.id, value: createDefaultValue(record.returnType) });
  return {
    record,
    parameters: scope.locals,
    body,
    canWait: checker.hasWait,
    calleeIds: checker.calleeIds,
  };
}

function checkEvent(
  checker: StatementChecker,
  reader: ProjectReader,
  record: EventBlockRecord,
): CheckedEvent {
  const scope = createScriptScope(reader, record);
  const declaration = checker.findDeclaration(scope, record);
  if (declaration?.shape !== 'event') checker.reportProblem(record, 'blockMisplaced');
  const slots = declaration?.slots ?? [];
  const values = slots.map((slot) => checker.checkSlot(scope, record, slot));
  const trigger = record.type === 'conditionBecomesTrue' ? values[0] : null;
  const filters: JsonObject = {};
  for (const [index, value] of trigger ? [] : values.entries()) {
    if (value.kind === 'element') filters[slots[index].name] = value.element.id;
    else if (value.kind === 'constant' && value.value !== null && value.value !== '')
      filters[slots[index].name] = value.value;
  }
  const body = checker.checkStatements(scope, record.children);
  return {
    record,
    eventKey: trigger ? 'update' : record.type,
    filters,
    trigger,
    parameters: scope.locals,
    body,
    canWait: checker.hasWait,
    calleeIds: checker.calleeIds,
  };
}

/** Marks each function that calls a waiting custom block, directly or not. */
function propagateWaiting({ events, customBlocks }: CheckedBlocks): void {
  const functions = [...customBlocks.values(), ...events];
  for (let hasChanged = true; hasChanged;) {
    const callers = functions.filter(
      ({ canWait, calleeIds }) =>
        !canWait && [...calleeIds].some((id) => customBlocks.get(id)?.canWait),
    );
    for (const caller of callers) caller.canWait = true;
    hasChanged = callers.length > 0;
  }
}

/** Checks `events`, apart from the disabled ones, and every custom block of the project. */
export function checkBlocks(
  reader: ProjectReader,
  events: readonly EventBlockRecord[],
): CheckedBlocks {
  const checkers: StatementChecker[] = [];
  function createChecker(): StatementChecker {
    checkers.push(new StatementChecker());
    return checkers[checkers.length - 1];
  }
  const result: CheckedBlocks = {
    events: events
      .filter(({ isDisabled }) => !isDisabled)
      .map((record) => checkEvent(createChecker(), reader, record)),
    customBlocks: new Map(
      reader
        .listRecords('customBlock')
        .map((record) => [record.id, checkCustomBlock(createChecker(), reader, record)]),
    ),
    codeCalls: checkers.flatMap(({ codeCalls }) => codeCalls),
    problems: checkers.flatMap(({ problems }) => problems),
  };
  propagateWaiting(result);
  for (const { record, canWait } of result.customBlocks.values()) {
    if (canWait && record.returnType)
      result.problems.push({
        severity: 'error',
        code: 'blockWaitInValue',
        parameters: { name: record.name },
        location: { blockId: record.id },
      });
  }
  return result;
}
