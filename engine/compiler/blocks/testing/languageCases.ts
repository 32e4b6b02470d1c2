import { CONTROL_CASES } from './controlCases';
import { VALUE_CASES } from './valueCases';

/** How long each case is played. */
export const CASE_FRAME_COUNT = 40;

/**
 * Scripts for the control, variable, list and operator blocks. `createEvents` takes a `BlockScene`
 * and returns the hero's events, and `expectedLog` is what they log.
 */
export const LANGUAGE_CASES = [...VALUE_CASES, ...CONTROL_CASES];
