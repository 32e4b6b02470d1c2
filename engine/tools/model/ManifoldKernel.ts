import type { Manifold, ManifoldToplevel } from 'manifold-3d';
import createManifoldModule from 'manifold-3d';

import type { Vector3 } from '../../project/primitives';
import { getVertex } from './faceMesh';
import type { Part } from './modelDocument';
import { getWorldTriangles } from './partGeometry';
import type { SolidKernel } from './SolidKernel';

/** In metres. Stored positions are rounded to a micrometre, so flush faces are less than this apart. */
const FLUSH_MARGIN = 4e-6;
/** In metres. A result loses the steps that the margin leaves between flush faces. */
const SIMPLIFICATION_TOLERANCE = 4 * FLUSH_MARGIN;

/** Without `wasmBinary` the module reads its file from the package, which only Node can do. */
export async function loadManifold(wasmBinary?: Uint8Array): Promise<ManifoldToplevel> {
  // The declarations omit Emscripten's `wasmBinary`. `locateFile` keeps a page from resolving a URL.
  const options = wasmBinary && { wasmBinary, locateFile: () => 'manifold.wasm' };
  const library = await createManifoldModule(options);
  library.setup();
  return library;
}

/** Fast, and its results are closed. It owns its solids, which live in WebAssembly memory until `dispose`. */
export class ManifoldKernel implements SolidKernel<Manifold> {
  readonly flushMargin = FLUSH_MARGIN;
  private readonly solids: Manifold[] = [];

  constructor(private readonly library: ManifoldToplevel) {}

  /** Throws `ManifoldError` unless the mesh is closed. */
  createSolid({ shape, transform }: Part): Manifold {
    const { positions, indices } = getWorldTriangles(shape, transform);
    const mesh = new this.library.Mesh64({
      numProp: 3,
      vertProperties: Float64Array.from(positions),
      triVerts: Uint32Array.from(indices),
    });
    return this.addSolid(new this.library.Manifold(mesh));
  }

  uniteSolids(solids: readonly Manifold[]): Manifold {
    return this.addSolid(this.library.Manifold.union(solids));
  }

  subtractSolids(solid: Manifold, cutters: readonly Manifold[]): Manifold {
    return this.addSolid(this.library.Manifold.difference([solid, ...cutters]));
  }

  measureVolume(solid: Manifold): number {
    return solid.volume();
  }

  listCorners(solid: Manifold): Vector3[] {
    const simplifiedSolid = this.addSolid(solid.simplify(SIMPLIFICATION_TOLERANCE));
    const { vertProperties: positions, triVerts: indices } = simplifiedSolid.getMesh64();
    return Array.from(indices, (index) => getVertex(positions, index));
  }

  dispose(): void {
    for (const solid of this.solids.splice(0)) solid.delete();
  }

  private addSolid(solid: Manifold): Manifold {
    this.solids.push(solid);
    return solid;
  }
}
