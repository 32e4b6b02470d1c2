import { listTemplateElements } from '../../project/prefabs/instances';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import type { JointRecord } from '../../project/records/joint';
import type { VariableRecord } from '../../project/records/variable';

export interface ElementSources {
  /** The element's record, then the template elements that it is an instance of. */
  sources: readonly ElementRecord[];
  variableRecords: readonly VariableRecord[];
}

/** Caches the project queries that every spawn of a prefab repeats. The project must not change. */
export class InstantiationCache {
  private readonly sourcesByElement = new WeakMap<ElementRecord, ElementSources>();
  private readonly jointsByContainerId = new Map<string, readonly JointRecord[]>();

  constructor(private readonly project: ProjectReader) {}

  getSources(element: ElementRecord): ElementSources {
    let result = this.sourcesByElement.get(element);
    if (!result) {
      const sources = [element, ...listTemplateElements(this.project, element)];
      const variableRecords = sources.flatMap(({ id }) => this.project.listOwnedBy('variable', id));
      result = { sources, variableRecords };
      this.sourcesByElement.set(element, result);
    }
    return result;
  }

  listJoints(containerId: string): readonly JointRecord[] {
    let joints = this.jointsByContainerId.get(containerId);
    if (!joints) {
      joints = this.project.listInContainer('joint', containerId);
      this.jointsByContainerId.set(containerId, joints);
    }
    return joints;
  }
}
