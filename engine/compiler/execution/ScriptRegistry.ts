import type { JsonObject } from '../../project/primitives';
import type {
  ElementHandle,
  ProgramHost,
  ScriptDefinition,
  ScriptInstance,
  ScriptTask,
} from '../programInterface';
import type { LinkedScript } from './linkedProgram';

const NO_STATES: readonly unknown[] = [];

function skipDisposal(): void {}

/** Creates script instances, and lets compiled code find the live ones. */
export class ScriptRegistry {
  private readonly statesByElement = new Map<ElementHandle, readonly unknown[]>();
  private readonly instancesByState = new Map<object, ScriptInstance>();
  private constructingInstance: ScriptInstance | null = null;

  constructor(private readonly host: ProgramHost) {}

  /** The `callLibrary` functions that exist only in a game. */
  createServices(): Record<string, unknown> {
    const { host } = this;
    return {
      getVariableSlot: host.getVariableSlot.bind(host),
      findElement: host.findElement.bind(host),
      /** The element whose script is being constructed, or null. */
      getConstructingElement: () => this.constructingInstance?.element ?? null,
      /** The states of the element's live code scripts. */
      listScriptStates: (element: ElementHandle) => this.statesByElement.get(element) ?? NO_STATES,
      /** Does nothing if the script with `state` has stopped. */
      startTask: (state: object, task: ScriptTask) => {
        const instance = this.instancesByState.get(state) ?? this.constructingInstance;
        if (instance) host.startTask(instance, task);
      },
    };
  }

  /** `prepare` runs before each instance is created. */
  createDefinition(script: LinkedScript, prepare: () => void): ScriptDefinition {
    const definition: ScriptDefinition = {
      origin: script.origin,
      handlers: script.handlers,
      createInstance: (element, fieldValues) => {
        prepare();
        // Only code looks up scripts and starts tasks, so blocks need no registration.
        if (script.origin.kind === 'blocks')
          return {
            definition,
            element,
            state: script.create(element, fieldValues),
            dispose: skipDisposal,
          };
        return this.createInstance(script, definition, element, fieldValues);
      },
    };
    return definition;
  }

  private createInstance(
    script: LinkedScript,
    definition: ScriptDefinition,
    element: ElementHandle | null,
    fieldValues: JsonObject,
  ): ScriptInstance {
    const { statesByElement, instancesByState } = this;
    const instance = {
      definition,
      element,
      state: {},
      dispose() {
        instancesByState.delete(instance.state);
        if (!element) return;
        const remaining = (statesByElement.get(element) ?? NO_STATES).filter(
          (state) => state !== instance.state,
        );
        if (remaining.length > 0) statesByElement.set(element, remaining);
        else statesByElement.delete(element);
      },
    };
    // A constructor can spawn an element, which constructs other scripts meanwhile.
    const outerInstance = this.constructingInstance;
    this.constructingInstance = instance;
    try {
      instance.state = script.create(element, fieldValues);
    } finally {
      this.constructingInstance = outerInstance;
    }
    instancesByState.set(instance.state, instance);
    if (element)
      statesByElement.set(element, [
        ...(statesByElement.get(element) ?? NO_STATES),
        instance.state,
      ]);
    return instance;
  }
}
