import {
  capitalize,
  listBehaviorEvents,
  listBehaviorFunctions,
} from '../../behaviors/behaviorDeclarations';
import { BEHAVIORS } from '../../behaviors/behaviorRegistry';
import type { EventDeclaration, FunctionDeclaration } from '../gameplayDeclarations';
import type { EventSignature } from './coreEvents';
import { coreEvents } from './coreEvents';
import { CORE_FUNCTION_GROUPS } from './coreFunctions';
import { listGroupFunctions } from './functionGroups';

function createEventDeclaration([key, signature]: [string, EventSignature]): EventDeclaration {
  return {
    key,
    category: 'event',
    memberName: `on${capitalize(key)}`,
    filters: [],
    payload: [],
    ...signature,
  };
}

export const GAMEPLAY_FUNCTIONS: readonly FunctionDeclaration[] = [
  ...CORE_FUNCTION_GROUPS.flatMap(listGroupFunctions),
  ...BEHAVIORS.flatMap(listBehaviorFunctions),
];

export const GAMEPLAY_EVENTS: readonly EventDeclaration[] = [
  ...Object.entries(coreEvents).map(createEventDeclaration),
  ...BEHAVIORS.flatMap(listBehaviorEvents),
];

const functionsByKey = new Map(
  GAMEPLAY_FUNCTIONS.map((declaration) => [declaration.key, declaration]),
);
const eventsByKey = new Map(GAMEPLAY_EVENTS.map((declaration) => [declaration.key, declaration]));

export function findFunction(key: string): FunctionDeclaration | undefined {
  return functionsByKey.get(key);
}

export function findEvent(key: string): EventDeclaration | undefined {
  return eventsByKey.get(key);
}
