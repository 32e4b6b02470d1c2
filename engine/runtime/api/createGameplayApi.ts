import type { Behavior, BehaviorClass } from '../../behaviors/Behavior';
import { listBehaviorFunctions } from '../../behaviors/behaviorDeclarations';
import { BEHAVIOR_CLASSES } from '../../behaviors/behaviorRegistry';
import { GAMEPLAY_FUNCTIONS } from '../../catalog/gameplay/gameplayCatalog';
import type { FunctionDeclaration, ValueType } from '../../catalog/gameplayDeclarations';
import type { GameplayFunction } from '../../compiler/programInterface';
import { getSharedColor } from '../colorTexts';
import type { Game } from '../Game';
import { ORIGIN } from '../vectorMath';
import type { Entity } from '../world/Entity';
import { createAppearanceApi } from './appearanceApi';
import { createCameraApi } from './cameraApi';
import { createDataApi, createRandomApi } from './dataApi';
import { createElementApi } from './elementApi';
import { createGameApi, createSoundApi } from './gameApi';
import { createInputApi } from './inputApi';
import { createInterfaceApi } from './interfaceApi';
import { createMotionApi } from './motionApi';
import { createPhysicsApi } from './physicsApi';
import { conversionApi, mathApi } from './valueApi';

type UntypedFunction = (...values: unknown[]) => unknown;

function createDefaultResult(type: ValueType | undefined): unknown {
  switch (type) {
    case undefined:
      return undefined;
    case 'element':
      return null;
    case 'boolean':
      return false;
    case 'number':
    case 'integer':
    case 'any':
      return 0;
    case 'vector':
      return ORIGIN;
    case 'color':
      return getSharedColor('#FFFFFF');
    case 'list':
    case 'elementList':
      return [];
    default:
      return '';
  }
}

/**
 * A missing element makes the call do nothing, with a warning, so that "look at Player" survives
 * the player's death. A destroyed element can be read but not changed. Elements come first.
 */
function guardElements(
  game: Game,
  { key, parameters, returns }: FunctionDeclaration,
  implementation: UntypedFunction,
): UntypedFunction {
  const [needsFirst, needsSecond] = parameters.map(
    ({ type, isOptional }) => type === 'element' && !isOptional,
  );
  if (!needsFirst) return implementation;
  const isAction = returns === undefined;
  const warningParameters = { name: key };
  return (first, second, third, fourth, fifth) => {
    if (!first || (needsSecond && !second)) {
      game.log.warn('runtime.elementMissing', warningParameters);
      return createDefaultResult(returns);
    }
    return isAction && (first as Entity).isDestroyed
      ? undefined
      : implementation(first, second, third, fourth, fifth);
  };
}

function createBehaviorFunction(
  game: Game,
  behaviorClass: BehaviorClass,
  { memberName, returns }: FunctionDeclaration,
): UntypedFunction {
  // `guardElements` passes four more arguments.
  return (element, first, second, third, fourth) => {
    const { behaviors, name } = element as Entity;
    for (let index = 0; index < behaviors.length; index += 1) {
      const behavior = behaviors[index] as Behavior & Record<string, UntypedFunction>;
      if (behavior instanceof behaviorClass)
        return behavior[memberName](first, second, third, fourth);
    }
    game.log.warn('runtime.behaviorMissing', {
      name: behaviorClass.declaration.key,
      element: name,
    });
    return createDefaultResult(returns);
  };
}

/** Returns the implementation of every function of the catalog, by key. */
export function createGameplayApi(game: Game): Record<string, GameplayFunction> {
  const implementations: Record<string, GameplayFunction> = {
    ...createMotionApi(),
    ...createPhysicsApi(game),
    ...createAppearanceApi(game),
    ...createElementApi(game),
    ...createGameApi(game),
    ...createCameraApi(game),
    ...createInputApi(game),
    ...createSoundApi(game),
    ...createInterfaceApi(),
    ...createDataApi(game),
    ...createRandomApi(game),
    ...mathApi,
    ...conversionApi,
  };
  for (const behaviorClass of BEHAVIOR_CLASSES) {
    for (const declaration of listBehaviorFunctions(behaviorClass.declaration))
      implementations[declaration.key] = createBehaviorFunction(game, behaviorClass, declaration);
  }
  return Object.fromEntries(
    GAMEPLAY_FUNCTIONS.map((declaration) => [
      declaration.key,
      guardElements(game, declaration, implementations[declaration.key] as UntypedFunction),
    ]),
  );
}
