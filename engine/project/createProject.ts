import { environmentProperties } from '../catalog/elements/environment';
import { sceneProperties } from '../catalog/elements/scene';
import { getDefaultValues } from '../catalog/propertyDeclarations';
import { AppError } from '../errors/AppError';
import type { Dimension, Orientation, ScriptMode } from './primitives';
import { createId, createOrderBetween } from './primitives';
import { ProjectStore } from './ProjectStore';
import { DEFAULT_THEME_KEY } from './records/interfaceStyles';
import type { InputAction, ProjectRecord } from './records/project';
import { MAX_PROJECT_NAME_LENGTH } from './records/project';
import type { SceneRecord } from './records/scene';

export interface ProjectOptions {
  name: string;
  dimension: Dimension;
  scriptMode: ScriptMode;
  orientation: Orientation;
  /** In the creator's language. */
  mainSceneName: string;
}

const DEFAULT_INPUT_ACTIONS: InputAction[] = [
  {
    type: 'stick',
    name: 'move',
    keys: {
      left: ['ArrowLeft', 'KeyA'],
      right: ['ArrowRight', 'KeyD'],
      up: ['ArrowUp', 'KeyW'],
      down: ['ArrowDown', 'KeyS'],
    },
    gamepadStick: 0,
    usesTilt: false,
  },
  {
    type: 'stick',
    name: 'aim',
    keys: { left: ['KeyJ'], right: ['KeyL'], up: ['KeyI'], down: ['KeyK'] },
    gamepadStick: 1,
    usesTilt: false,
  },
  { type: 'button', name: 'jump', keys: ['Space'], gamepadButtons: [0] },
  { type: 'button', name: 'fire', keys: ['KeyF'], gamepadButtons: [2, 7] },
];

function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns why `name` cannot name a project, or null. Case and surrounding spaces are ignored. */
export function findProjectNameError(name: string, otherNames: readonly string[]): AppError | null {
  const characterCount = [...name.trim().normalize('NFC')].length;
  if (characterCount === 0) return new AppError('project.nameEmpty');
  if (characterCount > MAX_PROJECT_NAME_LENGTH)
    return new AppError('project.nameTooLong', { max: MAX_PROJECT_NAME_LENGTH });
  const isTaken = otherNames.some((otherName) => normalizeName(otherName) === normalizeName(name));
  return isTaken ? new AppError('project.nameTaken') : null;
}

export function createSceneRecord(name: string, previousOrder?: string): SceneRecord {
  return {
    recordType: 'scene',
    id: createId(),
    name,
    order: createOrderBetween(previousOrder, undefined),
    ...getDefaultValues(sceneProperties),
    environment: getDefaultValues(environmentProperties),
  };
}

/** Returns a project with one empty main scene. */
export function createEmptyProject({ mainSceneName, ...options }: ProjectOptions): ProjectStore {
  const scene = createSceneRecord(mainSceneName);
  const isPortrait = options.orientation === 'portrait';
  const project: ProjectRecord = {
    recordType: 'project',
    id: createId(),
    name: options.name.trim(),
    dimension: options.dimension,
    scriptMode: options.scriptMode,
    orientation: options.orientation,
    mainSceneId: scene.id,
    createdAt: new Date().toISOString(),
    designResolution: isPortrait ? { width: 900, height: 1600 } : { width: 1600, height: 900 },
    scalingMode: 'expand',
    themeKey: DEFAULT_THEME_KEY,
    inputActions: DEFAULT_INPUT_ACTIONS,
    tags: ['player', 'enemy', 'ground', 'pickup'],
    collisionGroups: ['default'],
    ignoredCollisionPairs: [],
    assetDirectories: [],
  };
  return new ProjectStore([project, scene]);
}
