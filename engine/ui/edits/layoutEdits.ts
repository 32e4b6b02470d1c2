import { updateElement } from '../../project/edits/elementEdits';
import { listDescendants } from '../../project/elementTree';
import type { Transaction } from '../../project/ProjectReader';
import type {
  DialogOptions,
  GameOverOptions,
  HudOptions,
  MainMenuOptions,
} from './layoutDescriptions';
import {
  describeGameOver,
  describeHud,
  describeMainMenu,
  describePauseButton,
  describePauseMenu,
} from './layoutDescriptions';
import type { WidgetDescription, WidgetRecord } from './widgetEdits';
import { addWidget } from './widgetEdits';

/** Adds a menu, and points each of its buttons that closes a panel at the menu itself. */
function addMenu(
  transaction: Transaction,
  sceneId: string,
  description: WidgetDescription,
): WidgetRecord {
  const menu = addWidget(transaction, sceneId, description);
  for (const element of listDescendants(transaction, menu.id)) {
    const closesPanel =
      element.kind === 'ui' && ['resume', 'hidePanel'].includes(element.props.onClick);
    if (closesPanel) updateElement(transaction, element.id, { props: { panel: menu.id } });
  }
  return menu;
}

/** Adds a title and a Play button. */
export function addMainMenu(
  transaction: Transaction,
  sceneId: string,
  options: MainMenuOptions,
): WidgetRecord {
  return addMenu(transaction, sceneId, describeMainMenu(options));
}

/** Adds a hidden pause menu, which it returns, and the corner button that opens it. */
export function addPauseMenu(
  transaction: Transaction,
  sceneId: string,
  options: DialogOptions,
): WidgetRecord {
  const menu = addMenu(transaction, sceneId, describePauseMenu(options));
  addWidget(transaction, sceneId, describePauseButton(options.language, menu.id));
  return menu;
}

/** Adds a hidden game-over screen. `openPanel` shows it. */
export function addGameOver(
  transaction: Transaction,
  sceneId: string,
  options: GameOverOptions,
): WidgetRecord {
  return addWidget(transaction, sceneId, describeGameOver(options));
}

/** Adds a health bar and a score in the top left corner. */
export function addHud(
  transaction: Transaction,
  sceneId: string,
  options: HudOptions,
): WidgetRecord {
  return addWidget(transaction, sceneId, describeHud(options));
}
