import { createTranslator } from '../i18n/createTranslator';
import { templateMessages } from '../locales/templates';
import { addElement } from '../project/edits/elementEdits';
import { SCRIPT_MODES } from '../project/primitives';
import type { GameBuilder } from './GameBuilder';
import type { ProjectTemplate } from './ProjectTemplate';

function buildFallingBox({ transaction, language }: GameBuilder): void {
  const translate = createTranslator(templateMessages, language);
  const containerId = transaction.getProject().mainSceneId;
  addElement(transaction, {
    kind: 'sprite',
    name: translate('falling-box.floor'),
    containerId,
    tags: ['ground'],
    transform: { pos: { x: 0, y: -0.5, z: 0 } },
    props: { size: { x: 7, y: 1 }, cornerRadius: 0.25, tint: '#70CE67' },
    body: { type: 'static' },
  });
  addElement(transaction, {
    kind: 'sprite',
    name: translate('falling-box.box'),
    containerId,
    transform: { pos: { x: 0, y: 5, z: 0 } },
    props: { cornerRadius: 0.12, tint: '#E09A4E' },
    body: { type: 'dynamic' },
  });
}

export const fallingBoxTemplate: ProjectTemplate = {
  key: 'falling-box',
  dimension: '2d',
  orientation: 'portrait',
  scriptModes: SCRIPT_MODES,
  packKeys: [],
  loadBuildFunction: async () => buildFallingBox,
};
