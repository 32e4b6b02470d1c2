import { appearanceFunctions } from './appearanceFunctions';
import { cameraFunctions } from './cameraFunctions';
import { dataFunctions } from './dataFunctions';
import { elementFunctions } from './elementFunctions';
import { gameFunctions } from './gameFunctions';
import { inputFunctions } from './inputFunctions';
import { interfaceFunctions } from './interfaceFunctions';
import { motionFunctions } from './motionFunctions';
import { physicsFunctions } from './physicsFunctions';
import { randomFunctions } from './randomFunctions';
import { soundFunctions } from './soundFunctions';
import { conversionFunctions, mathFunctions } from './valueFunctions';

/** Every function that does not belong to a behavior, in palette order. */
export const CORE_FUNCTION_GROUPS = [
  motionFunctions,
  physicsFunctions,
  appearanceFunctions,
  elementFunctions,
  gameFunctions,
  cameraFunctions,
  inputFunctions,
  soundFunctions,
  interfaceFunctions,
  dataFunctions,
  randomFunctions,
  mathFunctions,
  conversionFunctions,
] as const;
