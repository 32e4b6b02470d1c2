import type { Steps } from '../../tasks/steps';
import { mapInSteps, runAllSteps } from '../../tasks/steps';
import type { ProjectReader } from '../ProjectReader';
import type { EventBlockRecord } from '../records/blocks';
import type { ElementRecord } from '../records/element';
import type { JointRecord } from '../records/joint';
import type { VariableRecord } from '../records/variable';

export type DependentRecord = JointRecord | VariableRecord | EventBlockRecord;

/** Lists the variables and event blocks of `elements`, and the joints that have both ends among them. */
export function* listDependentRecordsInSteps(
  reader: ProjectReader,
  elements: readonly ElementRecord[],
): Steps<DependentRecord[]> {
  const elementIds = new Set(elements.map(({ id }) => id));
  const recordLists = yield* mapInSteps(elements, ({ id }): DependentRecord[] => [
    ...reader.listOwnedBy('variable', id),
    ...reader.listOwnedBy('eventBlock', id),
    ...reader.listJointsOf(id).filter(({ aId, bId }) => aId === id && elementIds.has(bId)),
  ]);
  return recordLists.flat();
}

export function listDependentRecords(
  reader: ProjectReader,
  elements: readonly ElementRecord[],
): DependentRecord[] {
  return runAllSteps(listDependentRecordsInSteps(reader, elements));
}

/** Lists the joints, variables and event blocks of a scene or a prefab. */
export function listContainedDependents(
  reader: ProjectReader,
  containerId: string,
): DependentRecord[] {
  return (['joint', 'variable', 'eventBlock'] as const).flatMap((type) =>
    reader.listInContainer(type, containerId),
  );
}

/** Lists the elements, joints, variables and event blocks of a scene or a prefab. */
export function listContainedRecords(
  reader: ProjectReader,
  containerId: string,
): (ElementRecord | DependentRecord)[] {
  return [
    ...reader.listInContainer('element', containerId),
    ...listContainedDependents(reader, containerId),
  ];
}
