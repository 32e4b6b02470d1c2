import { createScriptScope } from '../../blocks/blockScope';
import type { JsonObject } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { CustomBlockRecord, EventBlockRecord } from '../../project/records/blocks';
import type { Problem } from '../diagnostics/DiagnosticList';
import { createDefaultValue } from './checkedExpressions';
import type { CheckedCustomBlock, CheckedEvent, CheckedFunction, CodeCall } from './checkedNodes';
import { canCompleteLast } from './controlFlow';
import { StatementChecker } from './StatementChecker';

export interface CheckedBlocks {
  events: CheckedEvent[];
  customBlocks: Map<string, CheckedCustomBlock>;
  codeCalls: CodeCall[];
  problems: Problem[];
}

function summarizeChecks({
  hasWait,
  calleeIds,
  codeCalls,
  problems,
}: StatementChecker): Omit<CheckedFunction, 'parameters' | 'body'> {
  return { canWait: hasWait, calleeIds, codeCalls, problems };
}

function checkCustomBlock(reader: ProjectReader, record: CustomBlockRecord): CheckedCustomBlock {
  const checker = new StatementChecker();
  const scope = createScriptScope(reader, record);
  const body = checker.checkStatements(scope, record.body);
  if (record.returnType && canCompleteLast(body))
    body.push({ kind: 'return', blockId: record.id, value: createDefaultValue(record.returnType) });
  return {
    record,
    parameters: scope.locals,
    body,
    ...summarizeChecks(checker),
  };
}

function checkEvent(reader: ProjectReader, record: EventBlockRecord): CheckedEvent {
  const checker = new StatementChecker();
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
    ...summarizeChecks(checker),
  };
}

/** Marks each function that calls a waiting custom block, directly or not. */
function propagateWaiting(
  functions: CheckedFunction[],
  customBlocks: CheckedBlocks['customBlocks'],
): void {
  const callers = functions.filter(
    ({ canWait, calleeIds }) =>
      !canWait && [...calleeIds].some((id) => customBlocks.get(id)?.canWait),
  );
  for (const caller of callers) caller.canWait = true;
  if (callers.length > 0) propagateWaiting(functions, customBlocks);
}

/** Checks `records`, apart from the disabled ones, and every custom block of the project. */
export function checkBlocks(
  reader: ProjectReader,
  records: readonly EventBlockRecord[],
): CheckedBlocks {
  const events = records
    .filter(({ isDisabled }) => !isDisabled)
    .map((record) => checkEvent(reader, record));
  const customBlocks = new Map(
    reader
      .listRecords('customBlock')
      .map((record) => [record.id, checkCustomBlock(reader, record)]),
  );
  const functions = [...events, ...customBlocks.values()];
  propagateWaiting(functions, customBlocks);
  for (const { record, canWait, problems } of customBlocks.values()) {
    if (canWait && record.returnType)
      problems.push({
        severity: 'error',
        code: 'blockWaitInValue',
        parameters: { name: record.name },
        location: { blockId: record.id },
      });
  }
  return {
    events,
    customBlocks,
    codeCalls: functions.flatMap(({ codeCalls }) => codeCalls),
    problems: functions.flatMap(({ problems }) => problems),
  };
}
