import {
  createBinary as binary,
  createBlock as block,
  readLocal,
} from '../../../blocks/blockBuilder';
import { log, logEach, onStart } from './loggingBlocks';

const vector = (x, y, z = 0) => block('makeVector', { x, y, z });
const listComponents = (createVector) =>
  ['getVectorX', 'getVectorY', 'getVectorZ'].map((type) => block(type, { vector: createVector() }));

const HOSTILE_TEXT = 'a "b" \\ \\u000a </script> ${x} %{y} $0 \n\u2028 é \\';

/** The language cases of operators, variables, locals and lists. */
export const VALUE_CASES = [
  {
    title: 'arithmetic blocks calculate with fractions',
    createEvents: () =>
      logEach(
        ...['add', 'subtract', 'multiply', 'divide', 'remainder', 'power', 'min', 'max'].map(
          (type) => binary(type, 7, 2),
        ),
      ),
    expectedLog: [9, 5, 14, 3.5, 1, 49, 2, 7],
  },
  {
    title: 'nested arithmetic keeps its grouping',
    createEvents: () =>
      logEach(
        binary('multiply', binary('add', 1, 2), 3),
        binary('subtract', 10, binary('subtract', 4, -1)),
        binary('multiply', 100000, 100000),
        binary('remainder', -7.5, 2),
      ),
    expectedLog: [9, 5, 1e10, -1.5],
  },
  {
    title: 'rounding blocks go in their own directions',
    createEvents: () =>
      logEach(
        ...['abs', 'floor', 'ceil', 'round'].map((type) => block(type, { value: -2.5 })),
        block('sqrt', { value: 16 }),
        block('floor', { value: 3 }),
      ),
    expectedLog: [2.5, -3, -2, -2, 4, 3],
  },
  {
    title: 'trigonometry is in degrees',
    createEvents: () =>
      logEach(
        block('sin', { degrees: 30 }),
        block('cos', { degrees: 90 }),
        block('tan', { degrees: 45 }),
        block('atan2', { y: 1, x: 0 }),
      ),
    expectedLog: [0.5, 0, 1, 90],
  },
  {
    title: 'clamp limits a number and lerp blends two',
    createEvents: () =>
      logEach(
        block('clamp', { value: 7, min: 0, max: 5 }),
        block('lerp', { from: 10, to: 20, fraction: 0.25 }),
      ),
    expectedLog: [5, 12.5],
  },
  {
    title: 'comparisons order numbers',
    createEvents: () =>
      logEach(
        ...['equal', 'notEqual', 'less', 'lessOrEqual', 'greater', 'greaterOrEqual'].flatMap(
          (type) => [binary(type, 1, 2), binary(type, 2, 2)],
        ),
      ),
    expectedLog: [false, true, true, false, true, false, true, true, false, false, false, true],
  },
  {
    title: 'equality compares texts by value and elements by identity',
    createEvents: (scene) =>
      logEach(
        binary('equal', binary('join', 'a', 'b'), 'ab'),
        binary('notEqual', 'a', 'b'),
        binary('equal', scene.hero, 'self'),
        binary('equal', scene.add('Rock'), 'self'),
      ),
    expectedLog: [true, true, true, false],
  },
  {
    title: 'and, or and not combine conditions',
    createEvents: () =>
      logEach(
        binary('and', true, false),
        binary('or', true, false),
        block('not', { condition: binary('less', 1, 2) }),
        binary('and', binary('or', true, true), false),
      ),
    expectedLog: [false, true, false, false],
  },
  {
    title: 'text blocks join, measure, search and format',
    createEvents: () =>
      logEach(
        binary('join', 'Score: ', binary('add', 0.1, 0.2)),
        block('getTextLength', { text: 'coin' }),
        block('textContains', { text: 'coin', part: 'oi' }),
        block('formatNumber', { value: 3.5 }),
        binary('add', block('convertToNumber', { value: '4' }), 1),
      ),
    expectedLog: ['Score: 0.3', 4, true, '3.50', 5],
  },
  {
    title: 'quotes, backslashes, tags and placeholders in a text or a comment stay data',
    createEvents: () => [
      onStart(block('comment', { text: HOSTILE_TEXT }), {
        ...log(HOSTILE_TEXT),
        comment: HOSTILE_TEXT,
      }),
    ],
    expectedLog: [HOSTILE_TEXT],
  },
  {
    title: 'vector blocks work on each component',
    createEvents: () =>
      logEach(
        ...listComponents(() => binary('addVectors', vector(1, 2, 3), vector(10, 20, 30))),
        ...listComponents(() =>
          block('scaleVector', {
            vector: binary('subtractVectors', vector(5, 5, 5), vector(1, 2, 3)),
            factor: 0.5,
          }),
        ),
        block('getVectorLength', { vector: vector(3, 4) }),
        block('getVectorY', { vector: block('normalizeVector', { vector: vector(0, 8) }) }),
        block('getVectorLength', { vector: block('normalizeVector', { vector: vector(0, 0) }) }),
      ),
    expectedLog: [11, 22, 33, 2, 1.5, 1, 5, 1, 0],
  },
  {
    title: 'a position kept in a local does not follow its element',
    createEvents: () => [
      onStart(
        block('declareLocal', { name: 'origin', value: block('getPosition') }),
        block('setX', { value: 4 }),
        log(
          block('getVectorX', {
            vector: binary('subtractVectors', block('getPosition'), readLocal('origin')),
          }),
        ),
      ),
    ],
    expectedLog: [4],
  },
  {
    title: 'a mixed colour tints an element',
    createEvents: () => [
      onStart(
        block('setTint', { color: block('makeColor', { red: 1, green: 0, blue: 0.2 }) }),
        log(block('getProperty', { property: 'tint' })),
      ),
    ],
    expectedLog: ['#FF0033'],
  },
  {
    title: 'variables of each type are set, changed and read',
    createEvents(scene) {
      const [score, title, isOpen] = [
        scene.addVariable('score', 1),
        scene.addVariable('title', '', scene.hero),
        scene.addVariable('isOpen', false),
      ];
      return [
        onStart(
          block('changeVariable', { variable: score, value: 2.5 }),
          block('setVariable', { variable: title, value: score }),
          block('setVariable', { variable: isOpen, value: true }),
          log(score),
          log(binary('join', title, '!')),
          log(isOpen),
        ),
      ];
    },
    expectedLog: [3.5, '3.5!', true],
  },
  {
    title: 'variables and locals may have names that a language reserves',
    createEvents(scene) {
      const variables = ['constructor', '__proto__'].map((name, index) =>
        scene.addVariable(name, index),
      );
      const names = ['__proto__', 'class', 'Element', 'نقاط', '2 fast', 'toString'];
      return [
        onStart(
          ...variables.flatMap((variable) => [
            block('changeVariable', { variable }),
            log(variable),
          ]),
          ...names.map((name, value) => block('declareLocal', { name, value })),
          ...names.map((name) => log(readLocal(name))),
        ),
      ];
    },
    expectedLog: [1, 2, 0, 1, 2, 3, 4, 5],
  },
  {
    title: 'a global variable is reached behind an element variable of the same name',
    createEvents: (scene) =>
      logEach(scene.addVariable('lives', 3), scene.addVariable('lives', 1, scene.hero)),
    expectedLog: [3, 1],
  },
  {
    title: 'locals are declared, set and changed',
    createEvents: () => [
      onStart(
        block('declareLocal', { name: 'total', value: 1 }),
        block('setLocal', { local: 'total', value: 5 }),
        block('changeLocal', { local: 'total', value: 0.5 }),
        log(readLocal('total')),
      ),
    ],
    expectedLog: [5.5],
  },
  {
    title: 'a local may reuse the name of one whose scope has ended',
    createEvents: () => [
      onStart(
        block('if', { condition: true }, [
          block('declareLocal', { value: 1 }),
          log(readLocal('temp')),
        ]),
        block('declareLocal', { value: 'two' }),
        log(readLocal('temp')),
      ),
    ],
    expectedLog: [1, 'two'],
  },
  {
    title: 'list blocks count from 0',
    createEvents(scene) {
      const list = scene.addVariable('inventory', ['key']);
      return [
        onStart(
          block('addItem', { list, value: 5 }),
          block('insertItem', { list, index: 0, value: 'map' }),
          block('replaceItem', { list, index: 1, value: true }),
          block('addItem', { list, value: 'rope' }),
          block('removeItem', { list, index: 0 }),
          block('forEachItem', { list }, [log(readLocal('item'))]),
          log(binary('add', block('getItem', { list, index: binary('divide', 3, 2) }), 1)),
          log(binary('equal', block('getItem', { list, index: 2 }), 'rope')),
          log(block('listContains', { list, value: 5 })),
          log(block('findItem', { list, value: 'rope' })),
          log(block('findItem', { list, value: 'map' })),
          block('clearList', { list }),
          log(block('getListLength', { list })),
        ),
      ];
    },
    expectedLog: [true, 5, 'rope', 6, true, true, 2, -1, 0],
  },
  {
    title: 'a loop over a list sees the items that its body adds',
    createEvents(scene) {
      const list = scene.addVariable('queue', [1]);
      return [
        onStart(
          block('forEachItem', { list }, [
            log(readLocal('item')),
            block('if', { condition: binary('less', readLocal('item'), 3) }, [
              block('addItem', { list, value: binary('add', readLocal('item'), 1) }),
            ]),
          ]),
        ),
      ];
    },
    expectedLog: [1, 2, 3],
  },
];
