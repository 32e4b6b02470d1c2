import * as math from './javaMath';
import * as numberText from './javaNumberText';
import * as values from './javaValues';
import { hasUnicodeProperty } from './patterns/characterSets';
import { compileJavaPattern } from './patterns/JavaPattern';

export const javaLibrary = {
  ...math,
  ...numberText,
  ...values,

  compileJavaPattern,
  expm1: Math.expm1,
  hasUnicodeProperty,
  log1p: Math.log1p,
};
