import { translateMessage } from '../i18n/createTranslator';
import type { Language } from '../i18n/messages';
import { templateMessages } from '../locales/templates';
import type { ProjectOptions } from '../project/createProject';
import { createEmptyProject } from '../project/createProject';
import { SCRIPT_MODES } from '../project/primitives';
import type { ProjectStore } from '../project/ProjectStore';
import type { AssetContents } from '../project/storage/projectDirectory';
import { fallingBoxTemplate } from './fallingBox';
import type { ProjectTemplate } from './ProjectTemplate';
import type { PackSource } from './TemplateAssets';

export const PROJECT_TEMPLATES: readonly ProjectTemplate[] = [
  {
    key: 'platformer',
    dimension: '2d',
    orientation: 'landscape',
    scriptModes: ['blocks'],
    packKeys: ['platformer', 'space', 'interface', 'sounds'],
    loadBuildFunction: async () => (await import('./platformer/buildPlatformer')).buildPlatformer,
  },
  {
    key: 'flappy',
    dimension: '2d',
    orientation: 'portrait',
    scriptModes: SCRIPT_MODES,
    packKeys: ['platformer', 'space', 'interface', 'sounds'],
    loadBuildFunction: async () => (await import('./flappy/buildFlappy')).buildFlappy,
  },
  {
    key: 'top-down-shooter',
    dimension: '2d',
    orientation: 'portrait',
    scriptModes: ['blocks'],
    packKeys: ['space', 'sounds'],
    loadBuildFunction: async () => (await import('./shooter/buildShooter')).buildShooter,
  },
  {
    key: 'physics-puzzle',
    dimension: '2d',
    orientation: 'landscape',
    scriptModes: ['blocks'],
    packKeys: ['puzzle', 'platformer', 'space', 'sounds'],
    loadBuildFunction: async () =>
      (await import('./physicsPuzzle/buildPhysicsPuzzle')).buildPhysicsPuzzle,
  },
  {
    key: 'collector-3d',
    dimension: '3d',
    orientation: 'landscape',
    scriptModes: SCRIPT_MODES,
    packKeys: ['islands', 'space', 'interface', 'sounds'],
    loadBuildFunction: async () =>
      (await import('./collector3d/buildCollector3d')).buildCollector3d,
  },
  fallingBoxTemplate,
];

export interface NewProject {
  store: ProjectStore;
  assetContents: AssetContents;
}

/** Builds a project in memory. A template decides its own dimension and orientation. */
export async function buildNewProject(
  options: Omit<ProjectOptions, 'mainSceneName'> & { language: Language },
  template: ProjectTemplate | undefined,
  packSource: PackSource,
): Promise<NewProject> {
  const { language, scriptMode } = options;
  const store = createEmptyProject({
    name: options.name,
    scriptMode,
    dimension: template?.dimension ?? options.dimension,
    orientation: template?.orientation ?? options.orientation,
    mainSceneName: translateMessage(templateMessages.mainSceneName, language),
  });
  if (!template) return { store, assetContents: new Map() };
  const { populateProject } = await import('./populateProject');
  return { store, assetContents: await populateProject(store, template, language, packSource) };
}
