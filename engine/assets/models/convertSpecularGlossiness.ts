import type { Document } from '@gltf-transform/core';
import type { PBRSpecularGlossiness } from '@gltf-transform/extensions';

/** With a glossiness map the factor is usually 1, and would make every surface a mirror. */
const ROUGHNESS_WITH_GLOSSINESS_MAP = 0.7;

/**
 * Approximates the archived specular-glossiness materials, which three.js draws white, as
 * non-metals with the same diffuse colour.
 */
export function convertSpecularGlossiness(document: Document): void {
  for (const material of document.getRoot().listMaterials()) {
    const source = material.getExtension<PBRSpecularGlossiness>(
      'KHR_materials_pbrSpecularGlossiness',
    );
    if (!source) continue;
    const roughness = source.getSpecularGlossinessTexture()
      ? ROUGHNESS_WITH_GLOSSINESS_MAP
      : 1 - source.getGlossinessFactor();
    material
      .setBaseColorFactor(source.getDiffuseFactor())
      .setBaseColorTexture(source.getDiffuseTexture())
      .setMetallicFactor(0)
      .setRoughnessFactor(roughness);
    const diffuseTextureInfo = source.getDiffuseTextureInfo();
    if (diffuseTextureInfo) material.getBaseColorTextureInfo()?.copy(diffuseTextureInfo);
    source.dispose();
  }
}
