import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import { AssetCache3d } from '@glowsmith/engine/render/3d/AssetCache3d';
import { createRgbaTexture } from '@glowsmith/engine/render/3d/loadModel';
import EventEmitter from 'eventemitter3';

import { readRgbaImage, withDisposal } from '../skia/skiaImages';
import type { TextRasterizer } from '../skia/TextRasterizer';
import { decodeTexture } from './decodeTexture';

export interface ProjectAssets3d {
  cache: AssetCache3d;
  /** `settle` fires when a model or an image has loaded, or has failed with `error`. */
  events: EventEmitter<{ settle: (error?: unknown) => void }>;
}

const assetsBySession = new WeakMap<ProjectSession, ProjectAssets3d>();

/** Returns the models and textures that a project's 3D viewport and thumbnails share. */
export function getProjectAssets3d(
  session: ProjectSession,
  textRasterizer: TextRasterizer,
): ProjectAssets3d {
  const existingAssets = assetsBySession.get(session);
  if (existingAssets) return existingAssets;
  const events: ProjectAssets3d['events'] = new EventEmitter();
  const cache = new AssetCache3d({
    readAssetContent: (asset) => session.readAssetContent(asset),
    decodeImage: decodeTexture,
    rasterizeText: (layout) =>
      createRgbaTexture(withDisposal(textRasterizer.rasterizeText(layout), readRgbaImage)),
    measureLine: textRasterizer.measureLine,
    onAssetSettled: (_asset, error) => events.emit('settle', error),
  });
  assetsBySession.set(session, { cache, events });
  return { cache, events };
}
