import type { ScriptDefinition } from '../../compiler/programInterface';
import type { Bounds } from '../../math/elementBounds';
import { getTemplateRoot, listTemplateElements } from '../../project/prefabs/instances';
import type { ElementRecord } from '../../project/records/element';
import type { JointRecord } from '../../project/records/joint';
import type { VariableRecord } from '../../project/records/variable';
import type { Game } from '../Game';

/** What the project says about one element. The spawned copies of a prefab share it. */
export interface ElementPlan {
  record: ElementRecord;
  /** `record`, then the template elements that it is an instance of. */
  sources: readonly ElementRecord[];
  variableRecords: readonly VariableRecord[];
  blockScripts: readonly ScriptDefinition[];
  children: readonly ElementPlan[];
  /** Those of the record's props, once an entity has asked. */
  bounds: Bounds | null;
}

/** The game's program must have been instantiated. */
export function createElementPlan(game: Game, record: ElementRecord): ElementPlan {
  const { project, program } = game;
  const sources = [record, ...listTemplateElements(project, record)];
  return {
    record,
    sources,
    variableRecords: sources.flatMap(({ id }) => project.listOwnedBy('variable', id)),
    blockScripts: sources.flatMap(({ id }) => program?.listBlockScripts(id) ?? []),
    children: listChildPlans(game, record.id),
    bounds: null,
  };
}

export function listChildPlans(game: Game, parentId: string): ElementPlan[] {
  return game.project
    .listChildIds(parentId)
    .map((id) => createElementPlan(game, game.project.getRecord('element', id)));
}

/** Caches the project queries that every spawn of a prefab repeats. The project must not change. */
export class InstantiationCache {
  private readonly plansByPrefabId = new Map<string, ElementPlan>();
  private readonly jointsByContainerId = new Map<string, readonly JointRecord[]>();

  constructor(private readonly game: Game) {}

  /** Returns the plan of the prefab's root. */
  getPrefabPlan(prefabId: string): ElementPlan {
    let plan = this.plansByPrefabId.get(prefabId);
    if (!plan) {
      plan = createElementPlan(this.game, getTemplateRoot(this.game.project, prefabId));
      this.plansByPrefabId.set(prefabId, plan);
    }
    return plan;
  }

  listJoints(containerId: string): readonly JointRecord[] {
    let joints = this.jointsByContainerId.get(containerId);
    if (!joints) {
      joints = this.game.project.listInContainer('joint', containerId);
      this.jointsByContainerId.set(containerId, joints);
    }
    return joints;
  }
}
