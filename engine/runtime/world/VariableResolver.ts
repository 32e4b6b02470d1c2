import { AppError } from '../../errors/AppError';
import { findVariableIn, Variable } from '../Variable';
import type { Entity } from './Entity';
import type { World } from './World';

/** Holds the scene's variables, and finds a variable of any scope. */
export class VariableResolver {
  readonly sceneVariables: readonly Variable[];
  /** Variables whose scene or element is absent, such as a prefab's reference to another scene's. */
  private readonly ownerlessVariables: Variable[] = [];

  constructor(private readonly world: World) {
    this.sceneVariables = world.game.project
      .listOwnedBy('variable', world.scene.id)
      .map((record) => new Variable(record));
  }

  /** A name finds the variable of `viewer` or an ancestor, then the scene's, then the global one. */
  findVariable(idOrName: string | null, viewer: Entity | null): Variable | undefined {
    if (!idOrName) return undefined;
    for (let entity = viewer; entity; entity = entity.parent) {
      const variable = findVariableIn(entity.variables, idOrName);
      if (variable) return variable;
    }
    return (
      findVariableIn(this.sceneVariables, idOrName) ??
      findVariableIn(this.world.game.globalVariables, idOrName) ??
      this.findForeignVariable(idOrName, viewer)
    );
  }

  /** Throws `runtime.variableMissing`. */
  getVariable(idOrName: string, viewer: Entity | null): Variable {
    const variable = this.findVariable(idOrName, viewer);
    if (!variable) throw new AppError('runtime.variableMissing', { name: idOrName });
    return variable;
  }

  private findForeignVariable(id: string, viewer: Entity | null): Variable | undefined {
    const record = this.world.game.project.findRecord('variable', id);
    if (!record) return undefined;
    const owner = (viewer?.scope ?? this.world.scope).findRegistered(record.ownerId);
    const variable =
      record.scope === 'scene'
        ? findVariableIn(this.sceneVariables, record.name)
        : owner && findVariableIn(owner.variables, id);
    if (variable) return variable;
    if (!findVariableIn(this.ownerlessVariables, id))
      this.ownerlessVariables.push(new Variable(record));
    return findVariableIn(this.ownerlessVariables, id);
  }
}
