import type { Program, ProgramHost, ScriptDefinition } from '../../compiler/programInterface';
import type { Game } from '../Game';
import type { Entity } from '../world/Entity';

export type ProgramFactory = (host: ProgramHost) => Program;

function createProgramHost(game: Game): ProgramHost {
  return {
    getFunction: (key) => game.api[key],
    getVariableSlot: (variableId, owner) =>
      game.world.variables.getVariable(variableId, owner as Entity | null),
    findElement: (elementId, owner) =>
      ((owner as Entity | null)?.scope ?? game.world.scope).findEntity(elementId),
    startTask: (instance, task) => game.world.scripts.startTask(instance, task),
    getRandom: () => game.random.getBetween(0, 1),
    log: (level, message) => game.log.write({ level, message }),
  };
}

/** A compiled program bound to one run of a game. Its static fields outlast scene changes. */
export class GameProgram {
  private readonly program: Program;
  private readonly codeScriptsByPath = new Map<string, ScriptDefinition>();
  private readonly blockScriptsByOwnerId = new Map<string, ScriptDefinition[]>();

  constructor(
    private readonly game: Game,
    createProgram: ProgramFactory,
  ) {
    this.program = createProgram(createProgramHost(game));
    for (const definition of this.program.scripts) {
      const { origin } = definition;
      if (origin.kind === 'code') this.codeScriptsByPath.set(origin.path, definition);
      else
        this.blockScriptsByOwnerId.set(origin.ownerId, [
          ...this.listBlockScripts(origin.ownerId),
          definition,
        ]);
    }
  }

  findCodeScript(path: string): ScriptDefinition | undefined {
    return this.codeScriptsByPath.get(path);
  }

  listBlockScripts(ownerId: string): readonly ScriptDefinition[] {
    return this.blockScriptsByOwnerId.get(ownerId) ?? [];
  }

  resetBudget(): void {
    this.program.resetBudget();
  }

  reportFailure(error: unknown): void {
    this.game.log.reportFailure({ cause: error, ...this.program.describeFailure(error) });
  }
}
