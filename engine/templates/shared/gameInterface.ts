import { createBlock } from '../../blocks/blockBuilder';
import type { WidgetProps } from '../../catalog/elements/widget';
import { updateElement } from '../../project/edits/elementEdits';
import { moveElements } from '../../project/edits/hierarchyEdits';
import { listDescendants } from '../../project/elementTree';
import type { ProjectReader } from '../../project/ProjectReader';
import type { Block } from '../../project/records/blocks';
import type { VariableRecord } from '../../project/records/variable';
import { addGameOver, addPauseMenu } from '../../ui/edits/layoutEdits';
import type { WidgetRecord } from '../../ui/edits/widgetEdits';
import { addWidget } from '../../ui/edits/widgetEdits';
import type { GameBuilder } from '../GameBuilder';

/** Broadcasting one of these messages ends a level. */
export type Outcome = 'won' | 'lost';

export interface GameInterfaceOptions {
  /** The name of a sound of the pack. */
  music: string;
  score: VariableRecord;
  /** Each level sets these back to their initial values. */
  levelVariables: VariableRecord[];
  winTitle: string;
}

/** Long enough to see what ended the level. */
const OUTCOME_DELAY_SECONDS = 0.8;
const MUSIC_VOLUME = 0.5;

export function createOutcomeBlock(outcome: Outcome): Block {
  return createBlock('broadcastMessage', { message: outcome });
}

export function createMusicBlock(builder: GameBuilder, music: string): Block {
  return createBlock('playMusic', { sound: builder.includeSound(music), volume: MUSIC_VOLUME });
}

export function listWidgets(
  reader: ProjectReader,
  rootId: string,
  matches: (props: WidgetProps) => boolean,
): WidgetRecord[] {
  return listDescendants(reader, rootId).filter(
    (element): element is WidgetRecord => element.kind === 'ui' && matches(element.props),
  );
}

export function addClickSounds(builder: GameBuilder, rootId: string): void {
  for (const { id } of listWidgets(
    builder.transaction,
    rootId,
    ({ onClick }) => onClick !== 'none',
  ))
    updateElement(builder.transaction, id, { props: { sound: builder.includeSound('click') } });
}

/**
 * Adds the pause, win and game-over panels, and gathers every widget of the scene below one root.
 * The root's blocks start the level and show its outcome.
 */
export function addGameInterface(
  builder: GameBuilder,
  sceneId: string,
  { music, score, levelVariables, winTitle }: GameInterfaceOptions,
): { root: WidgetRecord; winPanel: WidgetRecord } {
  const { transaction, language } = builder;
  const dialogOptions = {
    language,
    menuSceneId: transaction.getProject().mainSceneId,
    scoreVariableId: score.id,
  };
  const pauseMenu = addPauseMenu(transaction, sceneId, dialogOptions);
  const winPanel = addGameOver(transaction, sceneId, { ...dialogOptions, title: winTitle });
  const gameOverPanel = addGameOver(transaction, sceneId, dialogOptions);
  const widgetIds = transaction
    .listChildIds(sceneId)
    .filter((id) => transaction.getRecord('element', id).kind === 'ui');
  const root = addWidget(transaction, sceneId, {
    name: builder.getName('gameInterface'),
    props: { widget: 'container', fill: 'both', usesSafeArea: false },
  });
  moveElements(transaction, widgetIds, { parentId: root.id, nextSiblingId: null });
  addClickSounds(builder, root.id);

  const isLevelOver = builder.addVariable('isLevelOver', false);
  const ifPlaying = (children: Block[]): Block =>
    createBlock('if', { condition: createBlock('not', { condition: isLevelOver }) }, children);
  const createPanelBlocks = (panel: WidgetRecord): Block[] => [
    createBlock('openPanel', { element: panel }),
    createBlock('pauseGame'),
  ];
  const createOutcomeHandler = (outcome: Outcome, panel: WidgetRecord, sound: string): Block =>
    createBlock('message', { message: outcome }, [
      ifPlaying([
        createBlock('setVariable', { variable: isLevelOver, value: true }),
        createBlock('stopMusic'),
        createBlock('wait', { seconds: OUTCOME_DELAY_SECONDS }),
        builder.createSoundBlock(sound),
        ...createPanelBlocks(panel),
      ]),
    ]);
  builder.addBlocks(root.id, [
    createBlock('start', {}, [
      ...[isLevelOver, score, ...levelVariables].map((variable) =>
        createBlock('setVariable', { variable, value: variable.initial as number | boolean }),
      ),
      createMusicBlock(builder, music),
    ]),
    createOutcomeHandler('won', winPanel, 'win'),
    createOutcomeHandler('lost', gameOverPanel, 'lose'),
    createBlock('appPause', {}, [ifPlaying(createPanelBlocks(pauseMenu))]),
  ]);
  return { root, winPanel };
}
