import type { CameraView } from '@glowsmith/engine/math/CameraView';
import { listGameFiles } from '@glowsmith/engine/player/gameRecords';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { AssetCache3d, LOADING } from '@glowsmith/engine/render/3d/AssetCache3d';
import { createRenderer } from '@glowsmith/engine/render/3d/createRenderer';
import type { Model } from '@glowsmith/engine/render/3d/loadModel';
import type { ModelTriangles } from '@glowsmith/engine/render/3d/modelGeometry';
import { extractTriangles } from '@glowsmith/engine/render/3d/modelGeometry';
import { WorldScene3d } from '@glowsmith/engine/render/3d/WorldScene3d';
import { findAsset } from '@glowsmith/engine/render/findAsset';
import type { Game } from '@glowsmith/engine/runtime/Game';
import type { Entity } from '@glowsmith/engine/runtime/world/Entity';
import type { WebGLRenderer } from 'three';
import { CanvasTexture, Texture } from 'three';

import { decodeBitmap } from '../decodeBitmap';
import type { RendererContext, WorldRenderer } from '../DimensionSupport';
import { measureLine, rasterizeText } from '../text/rasterizeText';

async function decodeImage(bytes: Uint8Array, isModelTexture = false): Promise<Texture> {
  const texture = new Texture(
    await decodeBitmap(bytes, 'none', isModelTexture ? 'none' : 'default'),
  );
  texture.needsUpdate = true;
  return texture;
}

export class Renderer3d implements WorldRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly assets: AssetCache3d;
  private readonly trianglesByModel = new WeakMap<Model, ModelTriangles>();
  private worldScene: WorldScene3d | null = null;

  constructor(private readonly context: RendererContext) {
    const { gl, files } = context;
    this.renderer = createRenderer({ canvas: gl.canvas, context: gl });
    this.assets = new AssetCache3d({
      readAssetContent: (asset) => files.readFile(asset),
      decodeImage,
      rasterizeText: (layout) => new CanvasTexture(rasterizeText(layout)),
      measureLine,
      onAssetSettled(asset, error) {
        if (error) files.markDamaged(asset);
      },
    });
  }

  async loadAssets(project: ProjectReader): Promise<void> {
    this.assets.releaseAssets(this.context.files.listUsableHashes());
    await Promise.all(
      listGameFiles(project).map((asset) => asset.type !== 'sound' && this.assets.loadAsset(asset)),
    );
  }

  renderWorld(game: Game, view: CameraView): void {
    const previousScene = this.worldScene;
    if (this.worldScene?.world !== game.world)
      this.worldScene = new WorldScene3d(game.world, this.assets);
    const { drawingBufferWidth, drawingBufferHeight } = this.context.gl;
    const camera = this.worldScene.prepareFrame(game, view);
    this.renderer.setViewport(0, 0, drawingBufferWidth, drawingBufferHeight);
    this.renderer.render(this.worldScene.scene3d.scene, camera);
    // three.js deletes a shader program with its last material, so the new scene takes its programs first.
    if (previousScene !== this.worldScene) previousScene?.scene3d.dispose();
  }

  paintOverlay(list: DrawList, projection: Float32Array): void {
    if (list.instanceCount === 0) return;
    // three.js caches the context's state, and the painter expects the defaults.
    this.renderer.resetState();
    this.context.painter.paintList(list, projection);
    this.renderer.resetState();
  }

  releaseWorld(): void {
    this.worldScene?.scene3d.dispose();
    this.worldScene = null;
  }

  getModelTriangles(project: ProjectReader, assetId: string): ModelTriangles | null {
    const asset = findAsset(project, 'glb', assetId);
    const model = asset && this.assets.getModel(asset);
    if (!model || model === LOADING) return null;
    const triangles = this.trianglesByModel.get(model) ?? extractTriangles(model);
    this.trianglesByModel.set(model, triangles);
    return triangles;
  }

  getModelNodeMatrix(entity: Entity, nodeName: string, target: Float64Array): boolean {
    return (
      this.worldScene?.world === entity.world &&
      this.worldScene.readNodeMatrix(entity, nodeName, target)
    );
  }
}
