import { addEventBlock } from '../../../blocks/edits/blockEdits';
import { addCustomBlock } from '../../../blocks/edits/customBlockEdits';
import { startCompiledGame } from '../../../runtime/testing/startGame';
import { TestScene } from '../../../runtime/testing/TestScene';

/** A test scene without gravity whose element `hero` takes the blocks. */
export class BlockScene extends TestScene {
  constructor(dimension = '2d') {
    super(dimension, { gravityY: 0 });
    this.hero = this.add('Hero', { body: {} });
  }

  addEvents(events, ownerId = this.hero.id) {
    this.history.applyEdit((transaction) =>
      events.forEach((event) => addEventBlock(transaction, ownerId, event)),
    );
    return this;
  }

  addCustomBlock(signature, createBody = undefined) {
    return this.history.applyEdit((transaction) =>
      addCustomBlock(transaction, signature, createBody),
    );
  }

  /** Compiles the project and plays it for `frameCount` frames. */
  async play(frameCount = 1, options = {}) {
    const play = await startCompiledGame(this.store, options);
    play.step(frameCount);
    return play;
  }
}
