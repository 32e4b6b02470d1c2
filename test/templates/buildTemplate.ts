import { buildNewProject, PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';

import { createNodePackSource } from '../../cli/assets/createNodePackSource';

const nodePackSource = createNodePackSource();
const packsByKey = {};
const packSource = {
  ...nodePackSource,
  loadPack: (packKey) => (packsByKey[packKey] ??= nodePackSource.loadPack(packKey)),
};

/** Builds a template's project in memory. Each pack is generated once in a process. */
export function buildTemplate(key: string, options = {}) {
  const template = PROJECT_TEMPLATES.find((candidate) => candidate.key === key);
  return buildNewProject(
    { ...template, name: key, scriptMode: 'blocks', language: 'en', ...options },
    template,
    packSource,
  );
}
