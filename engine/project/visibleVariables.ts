import { listTemplateElements } from './prefabs/instances';
import type { ProjectReader } from './ProjectReader';
import type { VariableRecord } from './records/variable';

/** Lists an element's own variables and the ones that it inherits from its prefab. */
export function listElementVariables(reader: ProjectReader, elementId: string): VariableRecord[] {
  const element = reader.getRecord('element', elementId);
  const variablesByName = new Map<string, VariableRecord>();
  for (const owner of [element, ...listTemplateElements(reader, element)].reverse()) {
    for (const variable of reader.listOwnedBy('variable', owner.id))
      variablesByName.set(variable.name, variable);
  }
  return sortVariables([...variablesByName.values()]);
}

export function sortVariables(variables: VariableRecord[]): VariableRecord[] {
  return variables.sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  );
}

/** Lists the variables that an element, or the scene itself, can use: the innermost scope first. */
export function listVisibleVariables(
  reader: ProjectReader,
  containerId: string,
  elementId?: string,
): VariableRecord[] {
  return [
    ...(elementId ? listElementVariables(reader, elementId) : []),
    ...sortVariables(reader.listOwnedBy('variable', containerId)),
    ...sortVariables(reader.listOwnedBy('variable', null)),
  ];
}
