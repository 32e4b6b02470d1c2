import * as byteStrings from './byteStrings';
import * as exceptions from './exceptions';
import { createNodeHashTable } from './NodeHashTable';
import { createNodeList } from './NodeList';
import { createNodeTree } from './NodeTree';
import { formatPrintf } from './numberFormats';
import * as objectLifetimes from './objectLifetimes';
import * as pointers from './pointers';
import * as regularExpressions from './regularExpressions';
import * as reinterpretation from './reinterpretation';
import * as longDoubles from './longDoubles';
import * as calendarTimes from './calendarTimes';
import * as specialFunctions from './specialFunctions';
import * as typedStorage from './typedStorage';
import { createStream } from './Stream';
import { sortIntegers } from './sortIntegers';

/** The `callLibrary` functions that only C++ uses. */
export const cppLibrary = {
  ...byteStrings,
  ...exceptions,
  ...objectLifetimes,
  ...calendarTimes,
  ...longDoubles,
  ...pointers,
  ...regularExpressions,
  ...reinterpretation,
  ...specialFunctions,
  ...typedStorage,
  createNodeHashTable,
  createNodeList,
  createNodeTree,
  createStream,
  formatPrintf,
  sortIntegers,
  computeRemainder: (dividend: number, divisor: number): number => dividend % divisor,

  joinTexts: (first: string, second: string): string => first + second,
  wrapInt128: (value: bigint, isSigned: boolean): bigint =>
    isSigned ? BigInt.asIntN(128, value) : BigInt.asUintN(128, value),
};
