import { sectionMessages } from '@glowsmith/engine/locales/catalog/sections';
import { addJoint } from '@glowsmith/engine/project/edits/jointEdits';
import { addVariable } from '@glowsmith/engine/project/edits/variableEdits';

import { commonMessages } from '../../../mobile/src/locales/common';
import { editorShellMessages } from '../../../mobile/src/locales/editorShell';
import { inspectorMessages } from '../../../mobile/src/locales/inspector';
import { projectSettingsMessages } from '../../../mobile/src/locales/projectSettings';
import { sceneMessages } from '../../../mobile/src/locales/scene';
import { variableMessages } from '../../../mobile/src/locales/variables';
import { getButton, openTab, tapButton } from '../../support/app';
import { createGameProject, createVector } from '../../support/createGameProject';
import type { Scenario } from '../Scenario';

function createInspectedProject() {
  const project = createGameProject();
  const keyframes = [0, 0.8, 2].map((time) => ({
    time,
    value: createVector(time),
    easing: 'easeInOut',
  }));
  const animation = {
    clip: 'Slide',
    keyframeClips: [{ name: 'Slide', duration: 2, tracks: { pos: keyframes } }],
  };
  const hero = project.add({
    name: 'Hero',
    tags: ['player'],
    props: { tint: '#7C5CFF', cornerRadius: 0.25 },
    body: {},
    animation,
  });
  const hook = project.add({ name: 'Hook', transform: { pos: createVector(0, 3) } });
  project.store.runEdit((transaction) => {
    addJoint(transaction, {
      aId: hero.id,
      bId: hook.id,
      type: 'revolute',
      params: { hasMotor: true },
    });
    for (const type of ['number', 'text', 'bool', 'list'])
      addVariable(transaction, { name: `my_${type}`, type, ownerId: hero.id });
  });
  return project;
}

export const captureInspector: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({
    ...commonMessages,
    ...editorShellMessages,
    ...projectSettingsMessages,
    ...variableMessages,
    ...inspectorMessages,
    ...sectionMessages,
  });
  const scrollTo = (key) =>
    getButton(page, translate(key))
      .first()
      .evaluate((button) => button.scrollIntoView());
  await openApp({ project: createInspectedProject() });
  const hierarchyLabel = getTranslator(sceneMessages)('hierarchy');
  for (const label of [hierarchyLabel, 'Hero', hierarchyLabel]) await tapButton(page, label);
  await tapButton(page, translate('addBehavior'));
  await capture('behavior-picker');
  await page.keyboard.press('Escape');
  for (const key of [
    'body',
    'editCollider',
    'animation',
    'playPreview',
    'sprite',
    'general',
    'variables',
  ]) {
    await scrollTo(key);
    await capture(`inspector-${key}`);
  }
  await tapButton(page, translate('addVariable'));
  await capture('new-variable');
  await page.keyboard.press('Escape');
  await openTab(page, translate('more'));
  await tapButton(page, translate('title'));
  await capture('project-settings');
  await scrollTo('addGroup');
  await capture('project-settings-collisions');
};

export const captureGuide: Scenario = async ({ openApp, capture }) => {
  await openApp({ project: createGameProject(), showsGuide: true });
  await capture('first-run-guide');
};
