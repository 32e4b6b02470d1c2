import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import { listVisibleVariables } from '@glowsmith/engine/project/visibleVariables';
import type { VariableRecord } from '@glowsmith/engine/project/records/variable';

export function getOwnerId({ script }: BlockScope): string {
  return script.recordType === 'eventBlock' ? script.ownerId : script.id;
}

export function findOwnerElementId(scope: BlockScope): string | undefined {
  return scope.reader.findRecord('element', getOwnerId(scope))?.id;
}

/** `openContainerId` stands in for the scene of a custom block, which has none. */
export function listScopeVariables(scope: BlockScope, openContainerId: string): VariableRecord[] {
  const { reader, script } = scope;
  return listVisibleVariables(
    reader,
    script.recordType === 'eventBlock' ? script.containerId : openContainerId,
    findOwnerElementId(scope),
  );
}
