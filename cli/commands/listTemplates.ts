import { PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';

import { printJson } from '../commandLine';

export function listTemplates(): void {
  printJson(
    PROJECT_TEMPLATES.map(({ key, dimension, scriptModes }) => ({ key, dimension, scriptModes })),
  );
}
