import { createBlock } from '../../blocks/blockBuilder';
import { createTranslator } from '../../i18n/createTranslator';
import { templateMessages } from '../../locales/templates';
import { templateTextMessages } from '../../locales/templateTexts';
import { addBehavior } from '../../project/edits/behaviorEdits';
import { updateElement } from '../../project/edits/elementEdits';
import { addScene, renameScene } from '../../project/edits/sceneEdits';
import { findInstanceElement } from '../../project/prefabs/instances';
import { makePrefab } from '../../project/prefabs/prefabEdits';
import type { SceneRecord } from '../../project/records/scene';
import { addMainMenu } from '../../ui/edits/layoutEdits';
import { addWidget } from '../../ui/edits/widgetEdits';
import type { GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import type { GameInterfaceOptions } from './gameInterface';
import { addClickSounds, addGameInterface, createMusicBlock, listWidgets } from './gameInterface';

export interface MenuOptions {
  gameKey: 'platformer' | 'flappy' | 'collector-3d' | 'top-down-shooter' | 'physics-puzzle';
  music: string;
}

interface LevelOptions extends MenuOptions, Omit<GameInterfaceOptions, 'winTitle'> {
  levelCount: number;
  /** Adds the counters and touch controls that every level shows. */
  addWidgets(sceneId: string): void;
}

/** Makes the main scene the game's menu, and returns its id. */
export function addMenuScene(
  builder: GameBuilder,
  { gameKey, music }: MenuOptions,
  playSceneId: string,
): string {
  const { transaction, language } = builder;
  const translate = createTranslator(templateMessages, language);
  const sceneId = transaction.getProject().mainSceneId;
  renameScene(transaction, sceneId, builder.getName('menu'));
  const menu = addMainMenu(transaction, sceneId, {
    language,
    title: translate(gameKey),
    subtitle: translate(`${gameKey}.description`),
    playSceneId,
  });
  addClickSounds(builder, menu.id);
  builder.addBlocks(menu.id, [createBlock('start', {}, [createMusicBlock(builder, music)])]);
  return sceneId;
}

function addLevelBanner({ transaction }: GameBuilder, scene: SceneRecord, name: string): void {
  const banner = addWidget(transaction, scene.id, {
    name,
    props: {
      widget: 'text',
      text: scene.name,
      textRole: 'title',
      fontSize: 100,
      anchor: 'top',
      margin: { x: 0, y: 200 },
      size: { x: 800, y: 140 },
    },
  });
  addBehavior(transaction, banner.id, 'destroyAfterTime', { duration: 1.8, fadeDuration: 0.5 });
}

/** Adds the menu and the empty levels, which share one interface prefab and lead to each other. */
export function addLevelScenes(
  builder: GameBuilder,
  options: LevelOptions,
): { menuSceneId: string; levelIds: string[] } {
  const { transaction } = builder;
  const translate = createTranslator(templateTextMessages, builder.language);
  const levels = Array.from({ length: options.levelCount }, (_value, index) =>
    addScene(transaction, translate('levelNumber', { number: index + 1 })),
  );
  options.addWidgets(levels[0].id);
  const { root, winPanel } = addGameInterface(builder, levels[0].id, {
    ...options,
    winTitle: translate('levelComplete'),
  });
  const prefab = makePrefab(transaction, root.id);
  const [heading] = listWidgets(transaction, winPanel.id, ({ textRole }) => textRole === 'title');
  const [button] = listWidgets(
    transaction,
    winPanel.id,
    ({ onClick }) => onClick === 'restartScene',
  );

  levels.forEach((level, index) => {
    const instance = index === 0 ? root : builder.placePrefab(level.id, prefab, toVector(0, 0));
    const overrideProps = (
      templateElementId: string | null,
      props: Record<string, unknown>,
    ): void => {
      const element = findInstanceElement(transaction, instance.id, templateElementId ?? '');
      if (element) updateElement(transaction, element.id, { props });
    };
    const nextLevel = levels.at(index + 1);
    overrideProps(button.templateElementId, {
      onClick: 'changeScene',
      scene: (nextLevel ?? levels[0]).id,
    });
    if (nextLevel)
      overrideProps(button.templateElementId, { text: translate('nextLevel'), icon: 'play' });
    else overrideProps(heading.templateElementId, { text: translate('victory') });
    addLevelBanner(builder, level, builder.getName('banner'));
  });
  return {
    menuSceneId: addMenuScene(builder, options, levels[0].id),
    levelIds: levels.map(({ id }) => id),
  };
}
