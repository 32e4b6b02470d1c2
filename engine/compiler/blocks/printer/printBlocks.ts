import { listEventBlocks } from '../../../blocks/blockScripts';
import { AppError } from '../../../errors/AppError';
import { getFileName } from '../../../files/paths';
import type { ScriptLanguage } from '../../../project/primitives';
import type { ProjectReader } from '../../../project/ProjectReader';
import { hasErrors } from '../../diagnostics/DiagnosticList';
import { capitalize } from '../../gameplayNames';
import type { CheckedBlocks } from '../checkBlocks';
import { checkBlocks } from '../checkBlocks';
import type { CheckedCustomBlock } from '../checkedNodes';
import { ClassMembers } from './ClassMembers';
import type { Dialect } from './Dialect';
import { cppDialect } from './dialects/cppDialect';
import { csharpDialect } from './dialects/csharpDialect';
import { javaDialect } from './dialects/javaDialect';
import type { HandlerPlan } from './handlerPlan';
import { planHandlers } from './handlerPlan';
import { NameTable } from './NameTable';
import { printCustomBlock, printHandler } from './printMethods';

const DIALECTS: Record<ScriptLanguage, Dialect> = {
  csharp: csharpDialect,
  java: javaDialect,
  cpp: cppDialect,
};

export interface PrintedScript {
  path: string;
  source: string;
  /** The element id that each public field must be given. */
  fieldValues: Record<string, string>;
}

/** Lists the ids of the custom blocks that `calleeIds` reach. */
function listReachedIds({ customBlocks }: CheckedBlocks, calleeIds: Iterable<string>): Set<string> {
  const reachedIds = new Set(calleeIds);
  for (const id of reachedIds)
    customBlocks.get(id)?.calleeIds.forEach((calleeId) => reachedIds.add(calleeId));
  return reachedIds;
}

function listClassNames(reader: ProjectReader): NameTable {
  const names = new NameTable();
  for (const { path, source } of reader.listRecords('script')) {
    names.reserveName(getFileName(path).replace(/\.\w+$/, ''));
    for (const [, name] of source.matchAll(/\b(?:class|struct|enum|interface|record)\s+(\w+)/g))
      names.reserveName(name);
  }
  return names;
}

function printScript(
  members: ClassMembers,
  name: string,
  plan: HandlerPlan,
  blocks: CheckedBlocks,
): PrintedScript {
  const { dialect, fieldNamesByElementId, methodNamesByCustomBlockId } = members;
  members.names.reserveName(name);
  const methods = [...plan].flatMap(([eventKey, events]) =>
    printHandler(members, eventKey, events),
  );
  // Printing a custom block can name further ones, which this loop then reaches too.
  for (const id of methodNamesByCustomBlockId.keys())
    methods.push(printCustomBlock(members, blocks.customBlocks.get(id) as CheckedCustomBlock));
  const publicFields = [...fieldNamesByElementId.values()].map(
    (field) => `${dialect.typeNames.element} ${field};`,
  );
  return {
    path: `scripts/${name}.${dialect.extension}`,
    source: `${dialect.printClass({ name, publicFields, privateFields: members.privateFields, methods }).join('\n')}\n`,
    fieldValues: Object.fromEntries([...fieldNamesByElementId].map(([id, field]) => [field, id])),
  };
}

/**
 * Prints the blocks of a scene, an element or a custom block as scripts whose names the project does
 * not use yet. There are several if events wait concurrently. Throws `blocks.hasErrors`.
 */
export function printBlocks(
  reader: ProjectReader,
  ownerId: string,
  language: ScriptLanguage,
): PrintedScript[] {
  const customBlock = reader.findRecord('customBlock', ownerId);
  const owner =
    customBlock ?? reader.findRecord('element', ownerId) ?? reader.getRecord('scene', ownerId);
  const blocks = checkBlocks(reader, listEventBlocks(reader, ownerId));
  const usedIds = listReachedIds(
    blocks,
    customBlock ? [ownerId] : blocks.events.flatMap(({ calleeIds }) => [...calleeIds]),
  );
  const usedFunctions = [
    ...blocks.events,
    ...[...blocks.customBlocks.values()].filter(({ record }) => usedIds.has(record.id)),
  ];
  if (usedFunctions.some(({ problems }) => hasErrors(problems)))
    throw new AppError('blocks.hasErrors');

  const classNames = listClassNames(reader);
  return planHandlers(blocks.events).map((plan, index) => {
    const members = new ClassMembers(reader, ownerId, DIALECTS[language]);
    const [firstEventKey] = plan.keys();
    const className = capitalize(
      classNames.createName(
        customBlock ? 'example' : index === 0 ? owner.name : `${owner.name} ${firstEventKey}`,
        'script',
      ),
    );
    if (customBlock) members.getCustomBlockMethod(customBlock);
    return printScript(members, className, plan, blocks);
  });
}
