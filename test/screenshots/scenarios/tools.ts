import { optionMessages } from '@glowsmith/engine/locales/catalog/options';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { commonMessages } from '../../../mobile/src/locales/common';
import { modelMakerMessages } from '../../../mobile/src/locales/modelMaker';
import { soundMakerMessages } from '../../../mobile/src/locales/soundMaker';
import { spriteEditorMessages } from '../../../mobile/src/locales/spriteEditor';
import { toolsMessages } from '../../../mobile/src/locales/tools';
import { getButton, tapButton } from '../../support/app';
import { locateSpriteCells } from '../../support/spriteCanvas';
import { dragFinger, getCenter } from '../../support/touch';
import type { Scenario } from '../Scenario';

/** The left half of a slime's outline, as column and row pairs. */
const SLIME_OUTLINE = [
  [7, 3],
  [4, 4],
  [2, 8],
  [2, 12],
  [7, 12],
];

export const captureTools: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...commonMessages, ...toolsMessages, ...optionMessages });
  const translateModel = getTranslator(modelMakerMessages);
  const translateSprite = getTranslator(spriteEditorMessages);
  const tapColor = (color: string) => tapButton(page, translate('colorNamed', { color }));

  async function openTool(key: 'model' | 'sprite' | 'sound' | 'font'): Promise<void> {
    await page.getByText(translate(`${key}Hint`)).tap();
    await getButton(page, translate('save')).waitFor();
  }

  await openApp({ project: createTestProject({ dimension: '3d' }), tab: 'more' });
  await openTool('model');
  await capture('tools-model-empty');
  for (const primitive of ['box', 'cylinder', 'cone'] as const)
    await tapButton(page, translate(`option.${primitive}`));
  await tapColor('#F2495C');
  await capture('tools-model');
  await tapButton(page, translateModel('faces'));
  const center = await getCenter(page.getByRole('img', { name: translateModel('canvas') }));
  await page.touchscreen.tap(center.x - 12, center.y + 90);
  await tapButton(page, translateModel('extrude'));
  await capture('tools-model-face');
  await tapButton(page, translate('back'));

  await openTool('sprite');
  const getCell = await locateSpriteCells(page, translateSprite('canvas'));
  const tapCell = (column: number, row: number) =>
    page.touchscreen.tap(getCell(column, row).x, getCell(column, row).y);
  await tapButton(page, translate('mirror'));
  await tapColor('#2E7D5B');
  for (const [index, [column, row]] of SLIME_OUTLINE.slice(1).entries())
    await dragFinger(
      page,
      getCell(SLIME_OUTLINE[index][0], SLIME_OUTLINE[index][1]),
      getCell(column, row),
    );
  await tapButton(page, translateSprite('fill'));
  await tapColor('#6FCF6B');
  await tapCell(7, 8);
  await tapButton(page, translateSprite('pencil'));
  await tapColor('#1B2233');
  await dragFinger(page, getCell(5, 7), getCell(5, 8));
  await tapButton(page, translateSprite('duplicateFrame'));
  await tapButton(page, translateSprite('shift'));
  await dragFinger(page, getCell(7, 8), getCell(7, 6));
  await capture('tools-sprite');
  await tapButton(page, translate('back'));

  await openTool('sound');
  await tapButton(page, getTranslator(soundMakerMessages)('powerUp'));
  await capture('tools-sound');
  await tapButton(page, translate('back'));

  await openTool('font');
  await page.locator('img').last().waitFor({ state: 'attached' });
  await capture('tools-font');
};
