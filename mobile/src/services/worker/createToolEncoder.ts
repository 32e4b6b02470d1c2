import type { ToolEncoder } from '@glowsmith/engine/tools/ToolEncoder';

import type { RunWorkerTask } from './WorkerTaskQueue';

export function createToolEncoder(runTask: RunWorkerTask): ToolEncoder {
  return {
    encodeModel: (document) => runTask('encodeModel', document),
    encodeSprite: (document) => runTask('encodeSprite', document),
    renderSound: (document) => runTask('renderSound', document),
  };
}
