import { describe, expect, test } from '@jest/globals';

import { BlockScene } from '../compiler/blocks/testing/BlockScene';
import { log, onStart } from '../compiler/blocks/testing/loggingBlocks';
import { LANGUAGES } from '../i18n/messages';
import { renameNamedReferences } from '../project/edits/renameNamedReferences';
import { createBinary, createBlock, createCustomCall, readLocal } from './blockBuilder';
import { listPaletteEntries } from './blockPalette';
import { listBlockRows } from './blockRows';
import { describeBlock } from './blockSentence';
import { BlockTexts } from './BlockTexts';
import { BLOCK_DECLARATIONS } from './declarations/blockCatalog';
import { findAdjacentGap, listDropGaps } from './dropGaps';
import { addPaletteBlock, getPositionAfterSelection, pasteBlocks } from './edits/addPaletteBlock';
import { renameLocal } from './edits/argumentEdits';
import { duplicateBlock, moveBlock, removeBlock, setBlockOption } from './edits/blockEdits';
import { updateCustomBlock } from './edits/customBlockEdits';
import { chooseArgument, createDraft } from './expressions/expressionDraft';
import {
  applyOperator,
  closeGroup,
  deleteBackward,
  negateCondition,
  openGroup,
  pressMinus,
  toggleSign,
  typeCharacter,
} from './expressions/keypadEdits';

const ENGLISH = new BlockTexts('en');

/** Edits the scripts of the hero, or of `ownerId`, and finds blocks by their English sentence. */
function openScripts(events, scene = new BlockScene(), ownerId = scene.hero.id) {
  scene.addEvents(events, ownerId);
  const listRows = () => listBlockRows(scene.store, ownerId);
  const listStatements = () => listRows().filter(({ kind }) => kind === 'block');
  const describeRow = ({ scope, block }) => describeBlock(ENGLISH, scope, block);
  return {
    scene,
    listRows,
    findRow: (text) => listStatements().find((row) => describeRow(row) === text),
    getOutline: () =>
      listStatements().map((row) => '>'.repeat(row.ancestors.length) + describeRow(row)),
    edit: (edit, ...parameters) =>
      scene.history.applyEdit((transaction) => edit(transaction, ...parameters)),
  };
}

const START = describeBlock(ENGLISH, openScripts([onStart()]).listRows()[0].scope, onStart());
const openLoop = () => openScripts([onStart(log(1), createBlock('forever', {}, [log(2)]), log(3))]);

const openBranches = () =>
  openScripts([
    onStart(createBlock('if', { condition: true }, [log(1)]), createBlock('else'), log(2)),
  ]);

describe('block edits', () => {
  test('a block moves down past a sibling to the gap that was chosen', () => {
    const { findRow, getOutline, edit } = openLoop();
    edit(moveBlock, findRow('Log 1').address, findRow('Log 3').position);
    expect(getOutline()).toEqual([START, '>Forever', '>>Log 2', '>Log 1', '>Log 3']);
  });

  test('a move to another event is one undo entry', () => {
    const { scene, findRow, getOutline, edit } = openScripts([onStart(log(1)), onStart(log(2))]);
    const outline = getOutline();
    edit(moveBlock, findRow('Log 1').address, findRow('Log 2').position);
    expect(getOutline()).toEqual([START, START, '>Log 1', '>Log 2']);
    scene.history.undo();
    expect(getOutline()).toEqual(outline);
  });

  test('stepping down takes a block into a loop, through it and out', () => {
    const { findRow, listRows, getOutline, edit } = openLoop();
    const indices = [1, 2, 3, 4].map(() => {
      const rows = listRows();
      const row = rows.find(({ key }) => key === findRow('Log 1').key);
      edit(moveBlock, row.address, findAdjacentGap(rows, row, 'down').position);
      return getOutline()
        .map((text, index) => text.endsWith('Log 1') && `${index} ${text}`)
        .find(Boolean);
    });
    expect(indices).toEqual(['2 >>Log 1', '3 >>Log 1', '3 >Log 1', '4 >Log 1']);
  });

  test('a loop cannot be dropped inside itself', () => {
    const { findRow, listRows } = openLoop();
    expect(listDropGaps(listRows(), findRow('Forever')).map(({ depth }) => depth)).toEqual([
      1, 1, 1, 1,
    ]);
  });

  test('events are reordered among events only', () => {
    const { listRows, getOutline, edit } = openScripts([onStart(log(1)), onStart(log(2))]);
    const rows = listRows();
    edit(moveBlock, rows[0].address, findAdjacentGap(rows, rows[0], 'down').position);
    expect(getOutline()).toEqual([START, '>Log 2', START, '>Log 1']);
  });

  test('a duplicate has its own ids at every depth', () => {
    const { findRow, listRows, edit } = openLoop();
    edit(duplicateBlock, findRow('Forever').address);
    const keys = listRows().map(({ key }) => key);
    expect(new Set(keys).size).toBe(keys.length);
  });

  test('removing a block removes its children', () => {
    const { findRow, getOutline, edit } = openLoop();
    edit(removeBlock, findRow('Forever').address);
    expect(getOutline()).toEqual([START, '>Log 1', '>Log 3']);
  });

  test('a collapsed block has no rows for its children', () => {
    const { findRow, getOutline, edit } = openLoop();
    edit(setBlockOption, findRow('Forever').address, 'isCollapsed', true);
    expect(getOutline()).toEqual([START, '>Log 1', '>Forever', '>Log 3']);
  });

  test('a statement pasted into an element without events gets a start event', () => {
    const { scene, getOutline, edit } = openScripts([]);
    edit(pasteBlocks, scene.hero.id, null, [log(1)]);
    expect(getOutline()).toEqual([START, '>Log 1']);
  });

  test('a condition from the palette arrives inside an if', () => {
    const { scene, getOutline, edit } = openScripts([onStart()]);
    edit(addPaletteBlock, scene.hero.id, null, createBinary('less', 1, 2));
    expect(getOutline()).toEqual([START, '>If (1 < 2)']);
  });

  test('a nested counter from the palette gets a name that is free', () => {
    const { scene, listRows, getOutline, edit } = openScripts([onStart(createBlock('forRange'))]);
    edit(addPaletteBlock, scene.hero.id, listRows()[2].position, createBlock('forRange'));
    expect(getOutline()[2]).toBe('>>Count i2 from 1 to 10');
  });

  test('choosing a text variable replaces the number to assign', () => {
    const { scene, listRows } = openScripts([onStart(createBlock('setVariable'))]);
    const [, { scope, block }] = listRows();
    const draft = chooseArgument(
      createDraft(scope, block, { blockId: block.id, slotName: 'variable' }),
      { value: scene.addVariable('title', '').id },
    );
    expect(describeBlock(ENGLISH, scope, draft.root)).toBe('Set title to “”');
  });

  test('an if moves with its else', () => {
    const { listRows, getOutline, edit } = openBranches();
    const rows = listRows();
    edit(moveBlock, rows[1].address, findAdjacentGap(rows, rows[1], 'down').position);
    expect(getOutline()).toEqual([START, '>Log 2', '>If true', '>>Log 1', '>Else']);
  });

  test('a block added below an if goes after its else', () => {
    const { scene, findRow, getOutline, edit } = openBranches();
    edit(
      addPaletteBlock,
      scene.hero.id,
      getPositionAfterSelection(scene.store, findRow('If true').address),
      log(3),
    );
    expect(getOutline().slice(3)).toEqual(['>Else', '>Log 3', '>Log 2']);
  });

  test('renaming a tag updates a loop over it', () => {
    const { getOutline, edit } = openScripts([
      onStart(createBlock('forEachTagged', { tag: 'coin' })),
    ]);
    edit(renameNamedReferences, { type: 'tag', oldName: 'coin', newName: 'gem' });
    expect(getOutline()[1]).toBe('>For each target tagged gem');
  });

  test('renaming a local updates its uses', () => {
    const { listRows, getOutline, edit } = openScripts([
      onStart(createBlock('declareLocal'), log(readLocal('temp'))),
    ]);
    edit(renameLocal, listRows()[1].address, ' total ');
    expect(getOutline().slice(1)).toEqual(['>New local total = 0', '>Log total']);
  });

  test('a local cannot take the name of another in its scope', () => {
    const { listRows, edit } = openScripts([
      onStart(createBlock('declareLocal'), createBlock('forRange')),
    ]);
    expect(() => edit(renameLocal, listRows()[1].address, 'i')).toThrow('blocks.nameTaken');
  });
});

describe('custom blocks', () => {
  function openCustomBlock() {
    const scene = new BlockScene();
    const customBlock = scene.addCustomBlock(
      {
        name: 'Jump',
        params: [
          { name: 'height', type: 'number' },
          { name: 'time', type: 'number' },
        ],
      },
      () => [log(readLocal('height'))],
    );
    const caller = openScripts([onStart(createCustomCall(customBlock, 3, 4))], scene);
    const updateParameters = (params) =>
      caller.edit(updateCustomBlock, customBlock.id, { name: 'Jump', params });
    return {
      caller,
      body: openScripts([], scene, customBlock.id),
      params: customBlock.params,
      updateParameters,
    };
  }

  test('renaming a parameter updates the calls and the body', () => {
    const { caller, body, params, updateParameters } = openCustomBlock();
    updateParameters([{ ...params[0], name: 'power' }, params[1]]);
    expect([caller.getOutline()[1], body.getOutline()[1]]).toEqual([
      '>Jump power 3 time 4',
      '>Log power',
    ]);
  });

  test('a call loses a removed parameter and gets the default of a new one', () => {
    const { caller, params, updateParameters } = openCustomBlock();
    updateParameters([params[1], { name: 'isLoud', type: 'boolean' }]);
    expect(caller.getOutline()[1]).toBe('>Jump time 4 isLoud true');
  });

  test('two parameters cannot have the same name', () => {
    const { params, updateParameters } = openCustomBlock();
    expect(() => updateParameters([params[0], { ...params[1], name: 'height ' }])).toThrow(
      'blocks.nameTaken',
    );
  });
});

describe('the expression keypad', () => {
  const OPERATORS = {
    '+': 'add',
    '*': 'multiply',
    '/': 'divide',
    '<': 'less',
    '>': 'greater',
    '=': 'equal',
    '&': 'and',
  };
  const COMMANDS = {
    '-': pressMinus,
    '(': openGroup,
    ')': closeGroup,
    '⌫': deleteBackward,
    '±': toggleSign,
    '!': negateCondition,
    x: (draft) => chooseArgument(draft, { block: readLocal('x') }),
  };

  function pressKeys(type, slotName, keys) {
    const [, , { scope, block }] = openScripts([
      onStart(createBlock('declareLocal', { name: 'x' }), createBlock(type)),
    ]).listRows();
    const draft = [...keys].reduce(
      (current, key) =>
        OPERATORS[key]
          ? applyOperator(current, OPERATORS[key])
          : (COMMANDS[key] ?? typeCharacter)(current, key),
      createDraft(scope, block, { blockId: block.id, slotName }),
    );
    return draft && describeBlock(ENGLISH, scope, draft.root);
  }

  test.each([
    ['.5', '0.5'],
    ['-2', '-2'],
    ['12⌫', '1'],
    ['1.2.3', '1.23'],
    ['+2', '(1 + 2)'],
    ['1+2*3', '(1 + (2 × 3))'],
    ['1*2+3', '((1 × 2) + 3)'],
    ['8-2-1', '((8 − 2) − 1)'],
    ['2*-3', '(2 × -3)'],
    ['2*(1+3)+4', '((2 × (1 + 3)) + 4)'],
    ['(1+2)*3', '((1 + 2) × 3)'],
    ['x*5', '(x × 5)'],
    ['x±', '(-1 × x)'],
    ['7+⌫', '7'],
    ['7*/2', '(7 ÷ 2)'],
  ])('the keys %s give %s', (keys, expected) => {
    expect(pressKeys('wait', 'seconds', keys)).toBe(`Wait ${expected} seconds`);
  });

  test.each([
    ['<x1+2', '(x < (1 + 2))'],
    ['<x1>', '(x > 1)'],
    ['<x1&=x2', '((x < 1) and (x = 2))'],
    ['<x1!', '(not (x < 1))'],
  ])('in a condition, the keys %s give %s', (keys, expected) => {
    expect(pressKeys('if', 'condition', keys)).toBe(`If ${expected}`);
  });

  test('a comparison is refused in a slot for a number', () => {
    expect(pressKeys('wait', 'seconds', '1<')).toBeUndefined();
  });
});

describe('the palette', () => {
  const listOffered = (request, scene = new BlockScene()) =>
    listPaletteEntries(scene.store, { ownerId: scene.hero.id, ...request }).map(
      ({ declaration }) => declaration,
    );

  test('a slot for a vector is offered only vectors', () => {
    expect(new Set(listOffered({ slotType: 'vector' }).map(({ returns }) => returns))).toEqual(
      new Set(['vector']),
    );
  });

  test('a 2D project is offered no 3D block', () => {
    expect(listOffered({}).filter(({ dimension }) => dimension === '3d')).toEqual([]);
  });

  test.each(LANGUAGES)(
    'in %s, every block has help and a sentence that places each required slot once',
    (language) => {
      const texts = new BlockTexts(language);
      const faultyKeys = BLOCK_DECLARATIONS.filter(({ key, slots }) => {
        const names = [...(texts.findText(key) ?? '%{missing}').matchAll(/%\{(\w+)\}/g)]
          .map(([, name]) => name)
          .sort();
        const expectedNames = slots
          .filter(({ name, isOptional }) => !isOptional || names.includes(name))
          .map(({ name }) => name)
          .sort();
        return !texts.findText(`${key}.help`) || names.join() !== expectedNames.join();
      }).map(({ key }) => key);
      expect(faultyKeys).toEqual([]);
    },
  );

  test('the order of the slots comes from the translation', () => {
    const scene = new BlockScene();
    const [, { scope, block }] = openScripts(
      [
        onStart(
          createBlock('changeVariable', { variable: scene.addVariable('score', 0), value: 5 }),
        ),
      ],
      scene,
    ).listRows();
    expect(
      ['en', 'fr'].map((language) => describeBlock(new BlockTexts(language), scope, block)),
    ).toEqual(['Change score by 5', 'Ajouter 5 à score']);
  });
});
