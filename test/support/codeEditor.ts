import { createId } from '@glowsmith/engine/project/primitives';
import { createScriptRecord } from '@glowsmith/engine/project/records/textFiles';
import type { Page } from '@playwright/test';

import { createGameProject } from './createGameProject';

const LOAD_TIMEOUT_MILLISECONDS = 20_000;

export const HERO_SOURCE = `using Glowsmith;

public class Hero : Script
{
  public float speed = 6f;
  public bool canFly = false;
  int coins = 0;

  public override void Update(float delta)
  {
    var move = Input.GetStick("move");
    Game.Log(Coin.Describe(coins));
  }
}
`;

export const COIN_SOURCE = `using Glowsmith;

public class Coin : Script
{
  /// Counts coins in words.
  public static string Describe(int count)
  {
    return count + " coins";
  }
}
`;

/** A project with one element for each file, named after it, that has the file attached. */
export function createCodeProject(
  sourcesByFileName: Record<string, string> = { 'Hero.cs': HERO_SOURCE, 'Coin.cs': COIN_SOURCE },
  scriptMode = 'csharp',
) {
  const project = createGameProject({ name: 'Sky Islands', scriptMode });
  for (const [fileName, source] of Object.entries(sourcesByFileName)) {
    const { path } = project.putRecord(createScriptRecord(`scripts/${fileName}`, source));
    project.add({ name: fileName.split('.')[0], scripts: [{ id: createId(), path, params: {} }] });
  }
  return project;
}

export function getCodeFrame(page: Page, title = 'Code editor') {
  return page.frameLocator(`iframe[title="${title}"]`);
}

export function waitForCode(page: Page, text: string, title?: string): Promise<void> {
  return getCodeFrame(page, title)
    .locator('.cm-line', { hasText: text })
    .first()
    .waitFor({ timeout: LOAD_TIMEOUT_MILLISECONDS });
}

/** Puts the cursor at the end of the first line that contains `text`. */
export async function tapLineEnd(page: Page, text: string, title?: string): Promise<void> {
  const line = getCodeFrame(page, title).locator('.cm-line', { hasText: text }).first();
  const { width, height } = await line.boundingBox();
  await line.tap({ position: { x: width - 2, y: height - 4 } });
}
