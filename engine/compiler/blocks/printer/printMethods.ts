import type { Local } from '../../../blocks/blockScope';
import { toExpressionType } from '../../../blocks/valueTypes';
import { findEvent } from '../../../catalog/gameplay/gameplayCatalog';
import type { EventDeclaration } from '../../../catalog/gameplayDeclarations';
import { createCheckedConstant, createGameplayCall, createOperation } from '../checkedExpressions';
import type {
  CheckedCustomBlock,
  CheckedEvent,
  CheckedExpression,
  CheckedStatement,
} from '../checkedNodes';
import { canCompleteLast, listStatements } from '../controlFlow';
import type { ClassMembers } from './ClassMembers';
import type { MethodSource } from './Dialect';
import { findFilterValue } from './handlerPlan';
import { joinParagraphs, printBraces, printComment } from './sourceLayout';
import { StatementPrinter } from './StatementPrinter';

function printParameters(
  { dialect }: ClassMembers,
  printer: StatementPrinter,
  parameters: readonly Local[],
): string {
  return parameters
    .map((local) => {
      const typeName =
        (local.origin === 'payload' && dialect.payloadTypeNames[local.type]) ||
        dialect.typeNames[local.type];
      return `${typeName} ${printer.declareLocal(local, typeName === 'float' ? 'float' : undefined)}`;
    })
    .join(', ');
}

function printPrivateMethod(
  members: ClassMembers,
  head: string,
  parameters: readonly Local[],
  body: CheckedStatement[],
): MethodSource {
  const printer = new StatementPrinter(members);
  return {
    isHandler: false,
    signature: `${head}(${printParameters(members, printer, parameters)})`,
    body: printer.printStatements(body),
  };
}

export function printCustomBlock(
  members: ClassMembers,
  { record, parameters, body }: CheckedCustomBlock,
): MethodSource {
  const returnType = record.returnType ? members.dialect.typeNames[record.returnType] : 'void';
  return printPrivateMethod(
    members,
    `${returnType} ${members.getCustomBlockMethod(record)}`,
    parameters,
    body,
  );
}

/** Returns the test that stands for an event's filter, which selects on the first value of the payload. */
function findFilterTest(
  { reader }: ClassMembers,
  event: CheckedEvent,
  { filters: [filter] }: EventDeclaration,
  subject: Local,
): CheckedExpression | undefined {
  const value = findFilterValue(event);
  if (value === undefined) return undefined;
  const subjectValue: CheckedExpression = { kind: 'local', type: subject.type, local: subject };
  if (filter.type === 'tag')
    return createGameplayCall('hasTag', subjectValue, createCheckedConstant(value));
  if (filter.type === 'element')
    return createOperation('equal', 'boolean', subjectValue, {
      kind: 'element',
      type: 'element',
      element: reader.getRecord('element', String(value)),
    });
  const expected =
    filter.type === 'variable' ? reader.getRecord('variable', String(value)).name : value;
  return createOperation('equal', 'boolean', subjectValue, createCheckedConstant(expected));
}

/** Returns the lines that update a trigger's field, and the test for its rising edge. */
function printTrigger(
  members: ClassMembers,
  printer: StatementPrinter,
  trigger: CheckedExpression,
): { lines: string[]; test: string } {
  const field = members.addFlagField('isConditionMet');
  const previous = printer.createLocalName('wasConditionMet');
  return {
    lines: [
      `${members.dialect.typeNames.boolean} ${previous} = ${field};`,
      `${field} = ${printer.printExpression(trigger).text};`,
    ],
    test: `${field} && !${previous}`,
  };
}

/** Prints the handler that runs `events` in order, followed by a method for each that could return before the next. */
export function printHandler(
  members: ClassMembers,
  eventKey: string,
  events: readonly CheckedEvent[],
): MethodSource[] {
  const { dialect } = members;
  const declaration = findEvent(eventKey) as EventDeclaration;
  const printer = new StatementPrinter(members);
  const payload = declaration.payload.map(({ name, type }): Local => ({
    name,
    type: toExpressionType(type),
    origin: 'payload',
  }));
  const signature = `void ${dialect.formatMemberName(declaration.memberName)}(${printParameters(members, printer, payload)})`;
  const extractedMethods: MethodSource[] = [];

  function printBody({ parameters, body }: CheckedEvent, isLast: boolean): string[] {
    parameters.forEach((local, index) => printer.aliasLocal(local, payload[index]));
    const alwaysCompletes =
      canCompleteLast(body) && !listStatements(body).some(({ kind }) => kind === 'return');
    if (isLast || alwaysCompletes) return printer.printStatements(body);
    const name = members.createMethodName(`handle ${eventKey}`);
    extractedMethods.push(printPrivateMethod(members, `void ${name}`, parameters, body));
    return [
      `${name}(${parameters.map((local) => printer.printExpression({ kind: 'local', type: local.type, local }).text).join(', ')});`,
    ];
  }

  const paragraphs = events.map((event, index) => {
    const filterTest = findFilterTest(members, event, declaration, payload[0]);
    const { lines, test } = event.trigger
      ? printTrigger(members, printer, event.trigger)
      : { lines: [], test: filterTest && printer.printExpression(filterTest).text };
    const body = printBody(event, index === events.length - 1);
    return [
      ...printComment(event.record.comment),
      ...lines,
      ...(test ? printBraces(`if (${test})`, body, dialect.hasBraceOnOwnLine) : body),
    ];
  });
  return [{ isHandler: true, signature, body: joinParagraphs(paragraphs) }, ...extractedMethods];
}
