import { propertyMessages } from '@glowsmith/engine/locales/catalog/properties';
import { sectionMessages } from '@glowsmith/engine/locales/catalog/sections';

import { commonMessages } from '../../mobile/src/locales/common';
import { inspectorMessages } from '../../mobile/src/locales/inspector';
import { sceneMessages } from '../../mobile/src/locales/scene';
import { getButton, tapButton } from '../support/app';
import type { ScenarioContext } from './Scenario';

/** Steps in the Scene tab that take message keys, so that they work in every language. */
export function createSceneSteps({ page, getTranslator }: ScenarioContext) {
  const translate = getTranslator({
    ...propertyMessages,
    ...sectionMessages,
    ...inspectorMessages,
    ...commonMessages,
    ...sceneMessages,
  });
  const tap = (key) => tapButton(page, translate(key));
  return {
    translate,
    tap,
    tapOption: (key) => page.getByRole('radio', { name: translate(key), exact: true }).tap(),
    goBack: () => page.keyboard.press('Escape'),
    async selectInHierarchy(name: string) {
      await tap('hierarchy');
      await page.getByRole('textbox').fill(name);
      await getButton(page, name).first().tap();
      await page.getByRole('textbox').fill('');
      await page.keyboard.press('Escape');
      await tap('hierarchy');
    },
  };
}
