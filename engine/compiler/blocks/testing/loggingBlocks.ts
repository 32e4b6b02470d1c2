import { createBlock } from '../../../blocks/blockBuilder';

export const log = (value) => createBlock('log', { value });
export const onStart = (...children) => createBlock('start', {}, children);
export const logEach = (...values) => [onStart(...values.map(log))];
