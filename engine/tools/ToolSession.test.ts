import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { addElement } from '../project/edits/elementEdits';
import { openTestSession } from '../project/testing/openTestSession';
import { findEditingTool } from './assetTool';
import { DocumentHistory } from './DocumentHistory';
import { FONT_PRESETS, fontTool } from './font/fontTool';
import { localToolEncoder } from './localToolEncoder';
import { spriteTool } from './sprite/spriteTool';
import { ToolSession } from './ToolSession';

const DOT_FRAME = '0'.padEnd(256, '.');
const LINE_FRAME = '111'.padEnd(256, '.');

async function openProject() {
  const { session: project, fileSystem, library, localId, sceneId } = await openTestSession();
  const environment = {
    project,
    fileSystem,
    encoder: localToolEncoder,
    hashBytes: async (bytes) => bytesToHex(sha256(bytes)),
  };
  const openTool = (tool, assetId = null) => ToolSession.open(environment, tool, assetId);
  async function saveSprite(frames, assetId = null) {
    const session = await openTool(spriteTool, assetId);
    session.history.updateDocument({ frames });
    const asset = await session.saveAsset('assets/hero');
    await session.draftWrite;
    return asset;
  }
  const findAnimation = () =>
    project.store.listRecords('asset').find(({ type }) => type === 'animation');
  return { project, fileSystem, library, localId, sceneId, openTool, saveSprite, findAnimation };
}

describe('a document history', () => {
  test('undoes a gesture as one entry', () => {
    const history = new DocumentHistory({ value: 0 });
    history.beginGesture();
    for (const value of [1, 2, 3]) history.setDocument({ value });
    history.commitGesture();
    history.undo();
    expect(history.document).toEqual({ value: 0 });
  });

  test('redoes what was undone', () => {
    const history = new DocumentHistory({ value: 0 });
    history.setDocument({ value: 1 });
    history.undo();
    history.redo();
    expect(history.document).toEqual({ value: 1 });
  });

  test('adds no entry for an equal document', () => {
    const history = new DocumentHistory({ value: 0 });
    history.setDocument({ value: 0 });
    expect(history.state.getState().undoEntries).toEqual([]);
  });
});

describe('a draft', () => {
  async function openWithDraft() {
    const context = await openProject();
    const session = await context.openTool(fontTool);
    session.history.setDocument(FONT_PRESETS.neon);
    await session.draftWrite;
    return { ...context, session };
  }

  test('is resumed when the tool opens again', async () => {
    const { openTool } = await openWithDraft();
    expect((await openTool(fontTool)).history.document).toEqual(FONT_PRESETS.neon);
  });

  test('survives a write that was interrupted', async () => {
    const { openTool, fileSystem, project } = await openWithDraft();
    await fileSystem.writeText(`${project.localDirectory}/tools/font-new.json.tmp`, '{"family":');
    expect((await openTool(fontTool)).history.document).toEqual(FONT_PRESETS.neon);
  });

  test('is removed by a save', async () => {
    const { openTool, session } = await openWithDraft();
    await session.saveAsset('assets/title');
    await session.draftWrite;
    expect((await openTool(fontTool)).history.document).toEqual(fontTool.initialDocument);
  });

  test('is kept if the project cannot be written', async () => {
    const { openTool, session, project } = await openWithDraft();
    project.save = () => Promise.reject(new Error('ENOSPC'));
    await expect(session.saveAsset('assets/title')).rejects.toThrow('ENOSPC');
    await session.draftWrite;
    expect((await openTool(fontTool)).history.document).toEqual(FONT_PRESETS.neon);
  });

  test('reports a failed write', async () => {
    const { session, fileSystem } = await openWithDraft();
    const errorCodes = [];
    session.events.on('draftError', ({ code }) => errorCodes.push(code));
    fileSystem.writeText = () => Promise.reject(new Error('ENOSPC'));
    session.history.setDocument(FONT_PRESETS.ice);
    await session.draftWrite;
    expect(errorCodes).toEqual(['tools.draftFailed']);
  });
});

describe('saving', () => {
  test('writes a font that the reopened project has', async () => {
    const { openTool, library, localId } = await openProject();
    const { id } = await (await openTool(fontTool)).saveAsset('assets/title');
    expect((await library.openProject(localId)).store.getRecord('asset', id).style).toEqual(
      FONT_PRESETS.gold,
    );
  });

  test('adds an image and its animation as one undo entry', async () => {
    const { project, saveSprite } = await openProject();
    await saveSprite([DOT_FRAME, LINE_FRAME]);
    expect(project.store.listRecords('asset')).toHaveLength(2);
    project.history.undo();
    expect(project.store.listRecords('asset')).toEqual([]);
  });

  test('numbers a name that is taken', async () => {
    const { saveSprite } = await openProject();
    await saveSprite([DOT_FRAME]);
    expect((await saveSprite([LINE_FRAME])).path).toBe('assets/hero 2.png');
  });

  test('again replaces the content, and keeps the id and the settings of the user', async () => {
    const { project, saveSprite } = await openProject();
    const image = await saveSprite([DOT_FRAME]);
    project.history.applyEdit((transaction) =>
      transaction.putRecord({ ...image, pixelsPerUnit: 4 }),
    );
    const editedImage = await saveSprite([LINE_FRAME], image.id);
    expect(editedImage).toMatchObject({ id: image.id, path: image.path, pixelsPerUnit: 4 });
    expect(editedImage.contentHash).not.toBe(image.contentHash);
  });

  test('more frames extends the clip of the same animation', async () => {
    const { saveSprite, findAnimation } = await openProject();
    const image = await saveSprite([DOT_FRAME, LINE_FRAME]);
    const { id } = findAnimation();
    await saveSprite([DOT_FRAME, LINE_FRAME, DOT_FRAME], image.id);
    expect(findAnimation()).toMatchObject({
      id,
      frames: [{ x: 0 }, { x: 16 }, { x: 32 }],
      clips: [{ frames: [0, 1, 2].map((index) => ({ index, durationSeconds: 1 / 8 })) }],
    });
  });

  test('a second frame animates the sprites that show the image', async () => {
    const { project, sceneId, saveSprite, findAnimation } = await openProject();
    const image = await saveSprite([DOT_FRAME]);
    const { id } = project.history.applyEdit((transaction) =>
      addElement(transaction, {
        kind: 'sprite',
        name: 'Hero',
        containerId: sceneId,
        props: { appearance: 'image', image: image.id },
      }),
    );
    await saveSprite([DOT_FRAME, LINE_FRAME], image.id);
    expect(project.store.getRecord('element', id)).toMatchObject({
      props: { appearance: 'sheet', sheet: findAnimation().id },
      animation: { clip: 'idle' },
    });
  });

  test('an empty sprite is refused', async () => {
    const { saveSprite } = await openProject();
    await expect(saveSprite(['.'.repeat(256)])).rejects.toMatchObject({
      code: 'tools.emptySprite',
    });
  });
});

describe('editing again', () => {
  test('opens the image for its animation', async () => {
    const { saveSprite, findAnimation } = await openProject();
    const image = await saveSprite([DOT_FRAME, LINE_FRAME]);
    expect(findEditingTool(findAnimation())).toEqual({ toolKey: 'sprite', assetId: image.id });
  });

  test('refuses a recipe that violates the schema', async () => {
    const { project, saveSprite, openTool } = await openProject();
    const image = await saveSprite([DOT_FRAME]);
    project.history.applyEdit((transaction) =>
      transaction.putRecord({ ...image, recipe: { tool: 'sprite', settings: { size: 5 } } }),
    );
    await expect(openTool(spriteTool, image.id)).rejects.toMatchObject({
      code: 'tools.unreadableRecipe',
    });
  });
});
