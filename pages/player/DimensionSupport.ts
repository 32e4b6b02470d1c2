import type { CameraView } from '@glowsmith/engine/math/CameraView';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import type { Game } from '@glowsmith/engine/runtime/Game';
import type { GameHost } from '@glowsmith/engine/runtime/GameHost';
import type { PhysicsBackend } from '@glowsmith/engine/runtime/physics/physicsBackend';

import type { FileCache } from './FileCache';
import type { QuadPainter } from './painter/QuadPainter';

/** Draws the worlds of one dimension. */
export interface WorldRenderer extends Pick<GameHost, 'getModelNodeMatrix'> {
  /** Decodes the assets that the quad painter does not, and frees those that `project` no longer has. */
  loadAssets?(project: ProjectReader): Promise<void>;
  /** Also moves `view` to the game's camera. */
  renderWorld(game: Game, view: CameraView, pixelRatio: number): void;
  /** Paints a list from `beginOverlay` over the world. */
  paintOverlay(list: DrawList, projection: Float32Array): void;
  /** Frees what belongs to the game that has ended. */
  releaseWorld(): void;
  getModelTriangles?(
    project: ProjectReader,
    assetId: string,
  ): ReturnType<GameHost['getModelTriangles']>;
}

export interface RendererContext {
  gl: WebGL2RenderingContext;
  files: FileCache;
  painter: QuadPainter;
}

/** What differs between the 2D and the 3D player. Each bundle holds only its own. */
export interface DimensionSupport {
  contextAttributes: WebGLContextAttributes;
  maxPixelRatio: number;
  loadPhysics(): Promise<PhysicsBackend>;
  createRenderer(context: RendererContext): WorldRenderer;
}
