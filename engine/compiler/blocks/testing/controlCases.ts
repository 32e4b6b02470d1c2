import {
  createBinary as binary,
  createBlock as block,
  createCustomCall,
  readLocal,
} from '../../../blocks/blockBuilder';
import { log, logEach, onStart } from './loggingBlocks';

const getFrame = () => block('round', { value: binary('multiply', block('getElapsedTime'), 60) });

/** The language cases of branches, loops, waits and custom blocks. */
export const CONTROL_CASES = [
  {
    title: 'if, else if and else take the first true branch',
    createEvents: () => [
      onStart(
        block('forRange', { to: 3 }, [
          block('if', { condition: binary('equal', readLocal('i'), 1) }, [log('one')]),
          block('elseIf', { condition: binary('less', readLocal('i'), 3) }, [log('two')]),
          block('else', {}, [log('many')]),
        ]),
      ),
    ],
    expectedLog: ['one', 'two', 'many'],
  },
  {
    title: 'a disabled block is skipped, and a disabled branch is never taken',
    createEvents: () => [
      onStart(
        { ...log('off'), isDisabled: true },
        { ...block('if', { condition: true }, [log('off')]), isDisabled: true },
        block('else', {}, [log('on')]),
      ),
      { ...onStart(log('off')), isDisabled: true },
    ],
    expectedLog: ['on'],
  },
  {
    title: 'repeat reads its count once',
    createEvents(scene) {
      const count = scene.addVariable('count', 2);
      return [
        onStart(
          block('repeat', { count }, [
            block('repeat', { count: 2 }, [block('changeVariable', { variable: count })]),
          ]),
          log(count),
        ),
      ];
    },
    expectedLog: [6],
  },
  {
    title: 'a counter divides with a fraction',
    createEvents: () => [
      onStart(block('forRange', { from: 1, to: 2 }, [log(binary('divide', readLocal('i'), 2))])),
    ],
    expectedLog: [0.5, 1],
  },
  {
    title: 'break leaves the innermost loop, and stop ends its own event',
    createEvents: () => [
      onStart(
        block('repeat', { count: 2 }, [
          block('while', { condition: true }, [log('inner'), block('break')]),
        ]),
        block('if', { condition: true }, [block('stop')]),
        log('stopped'),
      ),
      onStart(log('next')),
    ],
    expectedLog: ['inner', 'inner', 'next'],
  },
  {
    title: 'a loop visits each tagged element',
    createEvents(scene) {
      for (const name of ['First', 'Second']) scene.add(name, { tags: ['coin'] });
      return [
        onStart(
          block('forEachTagged', { tag: 'coin' }, [
            log(block('getName', { element: readLocal('target') })),
            block('destroy', { element: readLocal('target') }),
          ]),
        ),
      ];
    },
    expectedLog: ['First', 'Second'],
  },
  {
    title: 'waiting events of one element run concurrently',
    createEvents: () => [
      onStart(block('wait', { seconds: 0.5 }), log('slow')),
      onStart(log('begin'), block('wait', { seconds: 0.25 }), log('fast')),
    ],
    expectedLog: ['begin', 'fast', 'slow'],
  },
  {
    title: 'waits last their time in frames',
    createEvents: () => [
      onStart(
        block('wait', { seconds: 0.5 }),
        log(getFrame()),
        block('waitFrame'),
        log(getFrame()),
        block('waitUntil', { condition: binary('greaterOrEqual', getFrame(), 35) }),
        log(getFrame()),
      ),
    ],
    expectedLog: [30, 31, 35],
  },
  {
    title: 'forever repeats once a frame',
    createEvents: () => [
      onStart(
        block('forever', {}, [
          log(getFrame()),
          block('if', { condition: binary('equal', getFrame(), 2) }, [block('break')]),
        ]),
      ),
    ],
    expectedLog: [0, 1, 2],
  },
  {
    title: 'a waiting update event holds up neither itself twice nor another',
    createEvents(scene) {
      const frames = scene.addVariable('frames', 0);
      return [
        block('update', {}, [block('changeVariable', { variable: frames })]),
        block('update', {}, [
          block('wait', { seconds: 0.5 }),
          log(binary('greaterOrEqual', frames, 30)),
        ]),
      ];
    },
    expectedLog: [true],
  },
  {
    title: 'a condition event runs once each time it becomes true',
    createEvents: () => [
      block(
        'conditionBecomesTrue',
        { condition: binary('greaterOrEqual', binary('remainder', getFrame(), 20), 10) },
        [log(getFrame())],
      ),
    ],
    expectedLog: [10, 30],
  },
  {
    title: 'interval events keep their own periods',
    createEvents: () => [
      block('interval', { seconds: 0.25 }, [log(getFrame())]),
      block('interval', { seconds: 0.6 }, [log('slow')]),
    ],
    expectedLog: [15, 30, 'slow'],
  },
  {
    title: 'a message event takes only its message, with the value',
    createEvents: () => [
      onStart(block('broadcastMessage', { message: 'open', value: 4 })),
      block('message', { message: 'close' }, [log('closed')]),
      block('message', { message: 'open' }, [log(binary('add', readLocal('value'), 1))]),
    ],
    expectedLog: [5],
  },
  {
    title: 'a custom block returns a value and can recurse',
    createEvents(scene) {
      const factorial = scene.addCustomBlock(
        { name: 'factorial of', params: [{ name: 'n', type: 'number' }], returnType: 'number' },
        (self) => [
          block('if', { condition: binary('less', readLocal('n'), 2) }, [
            block('return', { value: 1 }),
          ]),
          block('return', {
            value: binary(
              'multiply',
              readLocal('n'),
              createCustomCall(self, binary('subtract', readLocal('n'), 1)),
            ),
          }),
        ],
      );
      return logEach(createCustomCall(factorial, 15));
    },
    expectedLog: [1307674368000],
  },
  {
    title: 'a custom block that ends without a result gives the default of its type',
    createEvents(scene) {
      const [number, text, boolean, position, element] = [
        'number',
        'text',
        'boolean',
        'vector',
        'element',
      ].map((returnType) =>
        createCustomCall(scene.addCustomBlock({ name: `empty ${returnType}`, returnType })),
      );
      return logEach(
        number,
        text,
        boolean,
        block('getVectorLength', { vector: position }),
        block('exists', { element }),
      );
    },
    expectedLog: [0, '', false, 0, false],
  },
  {
    title: 'a caller waits for a custom block that waits',
    createEvents(scene) {
      const list = scene.addVariable('visits', []);
      const pause = scene.addCustomBlock({ name: 'Wait' }, () => [block('wait', { seconds: 0.1 })]);
      const visit = scene.addCustomBlock(
        {
          name: 'Visit',
          params: [
            { name: 'who', type: 'element' },
            { name: 'names', type: 'list' },
          ],
        },
        () => [
          createCustomCall(pause),
          block('addItem', {
            list: readLocal('names'),
            value: block('getName', { element: readLocal('who') }),
          }),
        ],
      );
      return [
        onStart(
          createCustomCall(visit, scene.add('Door'), list),
          log(getFrame()),
          log(block('getItem', { list })),
        ),
      ];
    },
    expectedLog: [6, 'Door'],
  },
];
