import type { ManifoldToplevel } from 'manifold-3d';

import { subtractParts, uniteParts } from './booleanOperations';
import { jscadKernel } from './jscadKernel';
import { loadManifold, ManifoldKernel } from './ManifoldKernel';
import type { BooleanOperator } from './modelCommands';
import type { SolidKernel } from './SolidKernel';

/** Runs the boolean operations on the calling thread. `manifoldBinary` is for `loadManifold`. */
export function createLocalOperator(manifoldBinary?: Uint8Array): BooleanOperator {
  let loading: Promise<ManifoldToplevel> | undefined;

  async function runOperation<Result>(
    operate: <Solid>(kernel: SolidKernel<Solid>) => Result,
  ): Promise<Result> {
    const library = await (loading ??= loadManifold(manifoldBinary));
    const kernel = new ManifoldKernel(library);
    try {
      return operate(kernel);
    } catch (error) {
      // Saved models hold parts that JSCAD merged, and those have gaps between their triangles.
      if (error instanceof library.ManifoldError) return operate(jscadKernel);
      throw error;
    } finally {
      kernel.dispose();
    }
  }

  return {
    uniteParts: (parts) => runOperation((kernel) => [uniteParts(kernel, parts)]),
    subtractParts: (targets, cutters) =>
      runOperation((kernel) => subtractParts(kernel, targets, cutters)),
  };
}
