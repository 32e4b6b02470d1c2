import type { ElementProps } from '../catalog/elements/elementKinds';
import type { ProjectReader } from '../project/ProjectReader';
import type {
  ImageTexture,
  PixelTexture,
  TextureSampling,
  TextureSource,
} from './2d/textureSources';
import { getDiscTexture, getImageTexture, PLACEHOLDER_TEXTURE } from './2d/textureSources';
import { findAsset } from './findAsset';

/** The live particles of an emitter. Positions are in world space, or in element space if `followsElement` is set. */
export interface ParticleState {
  readonly count: number;
  /** x, y and z of each particle. */
  readonly positions: Float32Array;
  /** In degrees. */
  readonly rotations: Float32Array;
  /** The fraction of its lifetime that each particle has lived. */
  readonly progress: Float32Array;
}

const PARTICLE_SAMPLING: TextureSampling = {
  filtering: 'smooth',
  isRepeating: false,
  usesMipmaps: true,
};

export function getParticleTexture(
  reader: ProjectReader,
  props: ElementProps<'particles'>,
): ImageTexture | PixelTexture {
  if (props.image === null) return getDiscTexture();
  const image = findAsset(reader, 'image', props.image);
  return image ? getImageTexture(image, PARTICLE_SAMPLING) : PLACEHOLDER_TEXTURE;
}

/** Returns a particle's height divided by its width. */
export function getParticleAspect(texture: TextureSource): number {
  return texture.type === 'image' ? texture.asset.height / texture.asset.width : 1;
}
