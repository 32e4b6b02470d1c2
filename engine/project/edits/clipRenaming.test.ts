import { createClip } from '../../assets/sheets/clipEdits';
import { createBlock } from '../../blocks/blockBuilder';
import { addEventBlock } from '../../blocks/edits/blockEdits';
import { makePrefab } from '../prefabs/prefabEdits';
import { createId } from '../primitives';
import { createScriptRecord } from '../records/textFiles';
import { createTestProject } from '../testing/createTestProject';
import { renameKeyframeClip, renameSheetClip } from './clipRenaming';
import { updateElement } from './elementEdits';

const RENAMING = { oldName: 'run', newName: 'dash' };

function openProject() {
  const { store, history, add } = createTestProject();
  const edit = (editFunction, ...parameters) =>
    history.applyEdit((transaction) => editFunction(transaction, ...parameters));
  const putRecord = (record) => (edit((transaction) => transaction.putRecord(record)), record);
  const addSheet = (name) =>
    putRecord({
      recordType: 'asset',
      type: 'animation',
      id: createId(),
      path: `assets/${name}.json`,
      sizeBytes: 0,
      storeListingId: null,
      imageId: createId(),
      frames: [],
      clips: [createClip('run', [])],
    }).id;
  const [heroSheet, enemySheet] = ['hero', 'enemy'].map(addSheet);
  const addSprite = (sheet, fields) => add({ props: { appearance: 'sheet', sheet }, ...fields });
  return {
    store,
    add,
    edit,
    addHero: (fields = {}) => addSprite(heroSheet, fields),
    addEnemy: (fields = {}) => addSprite(enemySheet, fields),
    addScript: (path, source) => ({
      id: createId(),
      path: putRecord(createScriptRecord(path, source)).path,
      enabled: true,
      params: {},
    }),
    addPlayBlock: (ownerId, element) =>
      edit(
        addEventBlock,
        ownerId,
        createBlock('start', {}, [createBlock('playClip', { element, clip: 'run' })]),
      ),
    renameHeroClip: () => edit(renameSheetClip, heroSheet, RENAMING),
    readElement: ({ id }) => store.getRecord('element', id),
    readBlockClip: (ownerId) =>
      store.listOwnedBy('eventBlock', ownerId)[0].children[0].args.clip.value,
    readSource: () => store.listRecords('script')[0].source,
  };
}

test('the start clip follows on sprites of the sheet, and not on those of another', () => {
  const { addHero, addEnemy, renameHeroClip, readElement } = openProject();
  const sprites = [addHero, addEnemy].map((addSprite) => addSprite({ animation: { clip: 'run' } }));
  renameHeroClip();
  expect(sprites.map((sprite) => readElement(sprite).animation.clip)).toEqual(['dash', 'run']);
});

test('a parent’s behavior that plays the clip by default follows', () => {
  const { add, addHero, renameHeroClip, readElement } = openProject();
  const behavior = { id: createId(), behaviorKey: 'movementAnimator', enabled: true, params: {} };
  const parent = add({ kind: 'empty', behaviors: [behavior] });
  addHero({ parentId: parent.id });
  renameHeroClip();
  expect(readElement(parent).behaviors[0].params).toMatchObject({ runClip: 'dash' });
});

test('a block follows by the element that it acts on, not by its owner', () => {
  const { addHero, addEnemy, addPlayBlock, renameHeroClip, readBlockClip } = openProject();
  const [hero, enemy] = [addHero(), addEnemy()];
  addPlayBlock(enemy.id, hero.id);
  addPlayBlock(hero.id, enemy.id);
  renameHeroClip();
  expect([enemy.id, hero.id].map(readBlockClip)).toEqual(['dash', 'run']);
});

test('every call in code follows if no other element has a clip of that name', () => {
  const { addHero, addScript, renameHeroClip, readSource } = openProject();
  addHero();
  addScript('scripts/A.cs', 'other.CrossFade("run", 1); Log("run");');
  renameHeroClip();
  expect(readSource()).toBe('other.CrossFade("dash", 1); Log("run");');
});

test.each([
  ['A.cs', 'Element.PlayClip', 'other.Element.PlayClip'],
  ['A.java', 'getElement().playClip', 'other.playClip'],
  ['A.cpp', 'element().play_clip', 'other.play_clip'],
])(
  'with a name that two sheets have, only the call of %s on its own element follows',
  (fileName, ownCall, otherCall) => {
    const { addHero, addEnemy, addScript, renameHeroClip, readSource } = openProject();
    addHero({
      scripts: [addScript(`scripts/${fileName}`, `${ownCall}("run"); ${otherCall}("run");`)],
    });
    addEnemy();
    renameHeroClip();
    expect(readSource()).toBe(`${ownCall}("dash"); ${otherCall}("run");`);
  },
);

test('a block follows a keyframe clip of its element', () => {
  const { add, edit, addPlayBlock, readBlockClip } = openProject();
  const door = add({ animation: { keyframeClips: [{ name: 'run', duration: 1, tracks: {} }] } });
  addPlayBlock(door.id, 'self');
  edit(renameKeyframeClip, door.id, RENAMING);
  expect(readBlockClip(door.id)).toBe('dash');
});

test('a prefab instance follows a keyframe clip that is renamed in the prefab', () => {
  const { store, add, edit, readElement } = openProject();
  const door = add({ animation: { keyframeClips: [{ name: 'run', duration: 1, tracks: {} }] } });
  const [templateId] = store.listChildIds(edit(makePrefab, door.id).id);
  edit(updateElement, door.id, { animation: { clip: 'run' } });
  edit(renameKeyframeClip, templateId, RENAMING);
  expect(readElement(door).animation).toMatchObject({
    clip: 'dash',
    keyframeClips: [{ name: 'dash' }],
  });
});
