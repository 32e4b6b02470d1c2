import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { addGameOver, addHud, addPauseMenu } from '@glowsmith/engine/ui/edits/layoutEdits';
import { addScreenControls } from '@glowsmith/engine/ui/edits/screenControls';
import { addWidget } from '@glowsmith/engine/ui/edits/widgetEdits';

import { createSampleLevel2d } from './sampleLevels';

/** The sample level with a HUD, touch controls, a minimap, and three hidden menus. */
export function createInterfaceProject(language = 'en') {
  const project = createSampleLevel2d();
  const sceneId = project.store.getProject().mainSceneId;
  project.history.applyEdit((transaction) => {
    const ground = transaction.listRecords('element').find(({ kind }) => kind === 'tilemap');
    updateElement(transaction, ground.id, { tags: ['ground'] });
    addHud(transaction, sceneId, { language, scoreVariableId: null, healthVariableId: null });
    addScreenControls(transaction, sceneId, [
      { widget: 'joystick', inputAction: 'move', name: 'Move' },
      { widget: 'button', inputAction: 'jump', name: 'Jump' },
    ]);
    addWidget(transaction, sceneId, {
      name: 'Map',
      props: {
        widget: 'minimap',
        anchor: 'topRight',
        margin: { x: 40, y: 180 },
        size: { x: 220, y: 220 },
        mapRange: 10,
      },
    });
    addPauseMenu(transaction, sceneId, { language, menuSceneId: sceneId });
    addGameOver(transaction, sceneId, { language });
    addWidget(transaction, sceneId, {
      name: 'Options',
      visible: false,
      props: { widget: 'panel', layout: 'column', fitsContent: true, size: { x: 700, y: 600 } },
      children: [
        {
          name: 'Heading',
          props: {
            widget: 'text',
            text: 'Options',
            textRole: 'title',
            fontSize: 80,
            size: { x: 520, y: 110 },
          },
        },
        {
          name: 'Player name',
          props: { widget: 'textInput', placeholder: 'Your name', fill: 'width' },
        },
        {
          name: 'Difficulty',
          props: {
            widget: 'menu',
            items: 'Easy\nHard',
            isHorizontal: true,
            fill: 'width',
            size: { x: 520, y: 100 },
          },
        },
        { name: 'Music', props: { widget: 'toggle', text: 'Music', fill: 'width' } },
        { name: 'Volume', props: { widget: 'slider', fill: 'width' } },
        { name: 'Score', props: { widget: 'text', text: 'النقاط: 12.' } },
        {
          name: 'Save',
          props: { widget: 'button', text: 'Save', icon: 'check', fill: 'width', isDisabled: true },
        },
      ],
    });
  });
  return project;
}
