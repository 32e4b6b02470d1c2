import * as math from './javaMath';
import * as numberText from './javaNumberText';
import { compileJavaPattern } from './javaPatterns';
import * as values from './javaValues';

export const javaLibrary = {
  ...math,
  ...numberText,
  ...values,

  compileJavaPattern,
  expm1: Math.expm1,
  log1p: Math.log1p,
};
