import { subtractParts, uniteParts } from '../booleanOperations';

/** Runs the boolean operations on the calling thread. */
export const localOperator = {
  uniteParts: async (parts) => [uniteParts(parts)],
  subtractParts: async (targets, cutters) => subtractParts(targets, cutters),
};
