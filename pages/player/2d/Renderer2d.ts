import type { CameraView } from '@glowsmith/engine/math/CameraView';
import { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { SpriteModelCache } from '@glowsmith/engine/render/2d/SpriteModelCache';
import { WorldDrawer2d } from '@glowsmith/engine/render/2d/WorldDrawer2d';
import type { Game } from '@glowsmith/engine/runtime/Game';

import type { WorldRenderer } from '../DimensionSupport';
import type { QuadPainter } from '../painter/QuadPainter';
import { TEXTURE_UNIT_COUNT } from '../painter/quadShaders';
import { measureLine } from '../text/rasterizeText';

export class Renderer2d implements WorldRenderer {
  private readonly list = new DrawList(TEXTURE_UNIT_COUNT);
  private readonly projection = new Float32Array(6);
  private drawer: WorldDrawer2d | null = null;
  /** Shared by the scenes of one game. */
  private spriteModels: SpriteModelCache | null = null;

  constructor(private readonly painter: QuadPainter) {}

  renderWorld(game: Game, view: CameraView, pixelRatio: number): void {
    this.spriteModels ??= new SpriteModelCache(game.project, measureLine);
    if (this.drawer?.world !== game.world)
      this.drawer = new WorldDrawer2d(game.world, this.spriteModels);
    const { drawer, list, projection } = this;
    drawer.drawWorld(list, game, view, pixelRatio);
    const { viewMatrix, halfWidth, halfHeight } = view;
    projection[0] = viewMatrix[0] / halfWidth;
    projection[1] = viewMatrix[1] / halfHeight;
    projection[2] = viewMatrix[4] / halfWidth;
    projection[3] = viewMatrix[5] / halfHeight;
    projection[4] = viewMatrix[12] / halfWidth;
    projection[5] = viewMatrix[13] / halfHeight;
    this.painter.paintList(list, projection, drawer.lighting);
  }

  paintOverlay(list: DrawList, projection: Float32Array): void {
    this.painter.paintList(list, projection);
  }

  releaseWorld(): void {
    this.drawer = this.spriteModels = null;
  }
}
