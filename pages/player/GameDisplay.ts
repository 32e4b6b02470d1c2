import { AppError } from '@glowsmith/engine/errors/AppError';
import { CameraView } from '@glowsmith/engine/math/CameraView';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import {
  beginOverlay,
  drawColliderOutlines,
  drawTransition,
} from '@glowsmith/engine/render/drawOverlay';
import type { Game } from '@glowsmith/engine/runtime/Game';

import { BitmapCache } from './BitmapCache';
import type { DimensionSupport, WorldRenderer } from './DimensionSupport';
import type { FileCache } from './FileCache';
import { QuadPainter } from './painter/QuadPainter';
import { TEXTURE_UNIT_COUNT } from './painter/quadShaders';
import { measureSafeInsets, WidgetOverlay } from './widgets/WidgetOverlay';

/** The canvas, and everything that is drawn on it. Throws `player.webGlUnavailable`. */
export class GameDisplay {
  readonly canvas = document.createElement('canvas');
  readonly renderer: WorldRenderer;
  private readonly bitmaps: BitmapCache;
  private readonly painter: QuadPainter;
  private readonly overlay = new DrawList(TEXTURE_UNIT_COUNT);
  private readonly widgets = new WidgetOverlay();
  private readonly overlayProjection = new Float32Array([1, 0, 0, 1, -1, -1]);
  /** The game's camera between two steps. The game's own view is that of the latest step. */
  private view: CameraView | null = null;
  private pixelRatio = 1;

  constructor(
    private readonly support: DimensionSupport,
    files: FileCache,
  ) {
    const gl = this.canvas.getContext('webgl2', {
      alpha: false,
      powerPreference: 'high-performance',
      ...support.contextAttributes,
    });
    if (!gl) throw new AppError('player.webGlUnavailable');
    this.bitmaps = new BitmapCache(files);
    this.painter = new QuadPainter(gl, this.bitmaps.findBitmap);
    this.renderer = support.createRenderer({ gl, files, painter: this.painter });
    document.body.append(this.canvas);
  }

  async loadAssets(project: ProjectReader): Promise<void> {
    const images = project.listRecords('asset').filter((asset) => asset.type === 'image');
    await Promise.all([this.bitmaps.loadImages(images), this.renderer.loadAssets?.(project)]);
  }

  /** Fits the canvas and the game to the window. The page's black shows around a letterboxed game. */
  fitToWindow(game: Game): void {
    const width = Math.max(1, window.innerWidth);
    const height = Math.max(1, window.innerHeight);
    game.setViewport(width, height);
    game.interfaceLayer.setSafeInsets(measureSafeInsets());
    this.view = new CameraView(game.settings);
    this.view.setScreenSize(width, height);
    const { viewport } = this.view;
    this.pixelRatio = Math.min(window.devicePixelRatio, this.support.maxPixelRatio);
    const bufferWidth = Math.max(1, Math.round(viewport.width * this.pixelRatio));
    const bufferHeight = Math.max(1, Math.round(viewport.height * this.pixelRatio));
    // Assigning a size reallocates the buffer even if it is the same.
    if (this.canvas.width !== bufferWidth) this.canvas.width = bufferWidth;
    if (this.canvas.height !== bufferHeight) this.canvas.height = bufferHeight;
    this.canvas.style.cssText = `position: fixed; left: ${viewport.x}px; top: ${viewport.y}px; width: ${viewport.width}px; height: ${viewport.height}px`;
    this.overlayProjection[0] = 2 / viewport.width;
    this.overlayProjection[3] = 2 / viewport.height;
  }

  drawFrame(game: Game, showsColliders: boolean): void {
    const { view, overlay, pixelRatio } = this;
    if (!view) return;
    this.renderer.renderWorld(game, view, pixelRatio);
    beginOverlay(overlay, view, pixelRatio);
    if (showsColliders) drawColliderOutlines(overlay, game, view);
    this.widgets.draw(overlay, game);
    drawTransition(overlay, game);
    this.renderer.paintOverlay(overlay, this.overlayProjection);
    this.painter.textures.endFrame();
  }

  releaseGame(): void {
    this.view = null;
    this.widgets.releaseGame();
    this.renderer.releaseWorld();
    this.painter.textures.clear();
  }
}
