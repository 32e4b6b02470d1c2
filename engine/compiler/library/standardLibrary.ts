import * as blockLists from '../blocks/library/lists';
import { cppLibrary } from '../cpp/library/cppLibrary';
import { csharpLibrary } from '../csharp/library/csharpLibrary';
import { javaLibrary } from '../java/library/javaLibrary';
import * as arrays from './arrays';
import * as delegates from './delegates';
import * as faults from './faults';
import { createHashTable } from './HashTable';
import { libm } from './libm';
import * as numbers from './numbers';
import * as objects from './objects';
import { pow } from './power';
import { preciseMath } from './preciseMath';
import { readScriptField } from './scriptFields';
import { createSortedTable } from './SortedTable';
import * as strings from './strings';

/** The stateless functions that `callLibrary` can name. Names are unique across the modules. */
export const standardLibrary: Readonly<Record<string, unknown>> = {
  ...arrays,
  ...blockLists,
  ...cppLibrary,
  ...csharpLibrary,
  ...delegates,
  ...faults,
  ...javaLibrary,
  ...libm,
  ...numbers,
  ...objects,
  ...preciseMath,
  ...strings,
  createHashTable,
  createSortedTable,
  pow,
  readScriptField,
};
