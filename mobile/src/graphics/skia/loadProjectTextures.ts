import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';

import { loadTextRasterizer } from './loadTextRasterizer';
import { TextureCache } from './TextureCache';

const texturesBySession = new WeakMap<ProjectSession, TextureCache>();

/** Returns the one texture cache that a project's canvases and thumbnails share. */
export async function loadProjectTextures(session: ProjectSession): Promise<TextureCache> {
  const textRasterizer = await loadTextRasterizer();
  const textures =
    texturesBySession.get(session) ??
    new TextureCache(textRasterizer, (asset) => session.readAssetContent(asset));
  texturesBySession.set(session, textures);
  return textures;
}
