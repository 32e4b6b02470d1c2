/* global print */
// What the phone's Hermes and Expo provide, and the older command-line VM lacks.
import { AbortController } from 'abort-controller/dist/abort-controller';
import { Buffer } from 'buffer/';

function defineMissing(target, members) {
  for (const [name, value] of Object.entries(members)) {
    if (!(name in target))
      Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

function getAt(index) {
  return this[index < 0 ? this.length + index : index];
}

function findLastIndex(predicate) {
  let index = this.length - 1;
  while (index >= 0 && !predicate(this[index], index, this)) index -= 1;
  return index;
}

function findLast(predicate) {
  return this[findLastIndex.call(this, predicate)];
}

defineMissing(Array.prototype, { at: getAt, findLast, findLastIndex });
defineMissing(String.prototype, { at: getAt });
defineMissing(Object.getPrototypeOf(Uint8Array.prototype), { at: getAt });
defineMissing(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });
defineMissing(globalThis, {
  AbortController,
  atob: (text) => Buffer.from(text, 'base64').toString('latin1'),
  btoa: (text) => Buffer.from(text, 'latin1').toString('base64'),
  console: { log: print, info: print, debug: print, warn: print, error: print },
  performance: { now: Date.now },
  queueMicrotask: (callback) => Promise.resolve().then(callback),
  WeakRef: class {
    constructor(target) {
      this.deref = () => target;
    }
  },
  TextEncoder: class {
    encode(text = '') {
      return new Uint8Array(Buffer.from(text));
    }
  },
  TextDecoder: class {
    decode(bytes = []) {
      return Buffer.from(bytes)
        .toString()
        .replace(/^\uFEFF/, '');
    }
  },
});

// React Native's clearTimeout accepts undefined, and the command-line VM's does not.
const clearNativeTimeout = globalThis.clearTimeout;
globalThis.clearTimeout = (handle) => handle !== undefined && clearNativeTimeout(handle);
