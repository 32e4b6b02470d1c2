import type { ProjectCompilation } from '../../compiler/compileProject';
import { formatProblem } from '../../compiler/diagnostics/describeProblem';
import { listScenes } from '../../project/edits/sceneEdits';
import { listDescendants } from '../../project/elementTree';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import { getDefaultContent } from '../../project/records/element';
import { diffElement } from '../../project/records/elementOverrides';
import { formatBlock } from '../patch/parseBlock';

/** The most characters that one tool result, or one part of the first prompt, has. */
export const MAX_TEXT_LENGTH = 24_000;

/** Joins the lines from `startIndex` that fit the budget, and says how to get the rest. */
export function joinWithinBudget(lines: readonly string[], startIndex = 0): string {
  let text = '';
  for (let index = startIndex; index < lines.length; index += 1) {
    const line = lines[index].slice(0, MAX_TEXT_LENGTH);
    if (text && text.length + line.length > MAX_TEXT_LENGTH)
      return `${text}[${lines.length - index} more lines: call the tool with start=${index}]`;
    text += `${line}\n`;
  }
  return text;
}

function formatOwnedRecords(reader: ProjectReader, ownerId: string | null): object {
  const variables = reader
    .listOwnedBy('variable', ownerId)
    .map(({ name, initial }) => ({ name, initial }));
  const blocks = reader
    .listOwnedBy('eventBlock', ownerId)
    .map((event) => ({ id: event.id, ...formatBlock(event) }));
  return { ...(variables.length > 0 && { variables }), ...(blocks.length > 0 && { blocks }) };
}

/** One line of JSON, with only the values that differ from the defaults. Tile data is left out. */
export function formatElement(reader: ProjectReader, element: ElementRecord): string {
  const { id, kind, parentId, prefabId } = element;
  const description = {
    id,
    kind,
    parent: parentId ?? undefined,
    prefab: reader.findRecord('prefab', prefabId)?.name,
    ...diffElement(getDefaultContent(kind), element),
    ...formatOwnedRecords(reader, id),
  };
  return JSON.stringify(description, (key, value) => (key === 'chunks' ? undefined : value));
}

export function listSceneLines(reader: ProjectReader, containerId: string): string[] {
  const container =
    reader.findRecord('scene', containerId) ?? reader.getRecord('prefab', containerId);
  return [
    JSON.stringify({ ...container, ...formatOwnedRecords(reader, containerId) }),
    ...listDescendants(reader, containerId).map((element) => formatElement(reader, element)),
    ...reader.listInContainer('joint', containerId).map((joint) => JSON.stringify(joint)),
  ];
}

export function listProjectLines(reader: ProjectReader): string[] {
  const {
    name,
    dimension,
    scriptMode,
    orientation,
    designResolution,
    mainSceneId,
    tags,
    inputActions,
  } = reader.getProject();
  const actions = inputActions.map((action) => `${action.name} (${action.type})`);
  return [
    JSON.stringify({
      name,
      dimension,
      scriptMode,
      orientation,
      designResolution,
      mainSceneId,
      tags,
      inputActions: actions,
      ...formatOwnedRecords(reader, null),
    }),
    ...[
      ...listScenes(reader),
      ...reader.listRecords('prefab'),
      ...reader.listRecords('customBlock'),
    ].map((record) => `${record.recordType} ${record.id} ${record.name}`),
    ...[...reader.listRecords('script'), ...reader.listRecords('workflow')].map(
      (file) => `${file.recordType} ${file.path}`,
    ),
    ...reader
      .listRecords('asset')
      .map(
        (asset) =>
          `${asset.type} ${asset.id} ${asset.path}${'clips' in asset ? ` clips: ${asset.clips.map((clip) => clip.name).join(', ')}` : ''}`,
      ),
  ];
}

export function listProblemLines({ problems }: ProjectCompilation): string[] {
  return problems.length > 0
    ? problems.map((problem) => formatProblem(problem, 'en'))
    : ['No errors.'];
}
