import type { Material, WebGLProgramParametersWithUniforms } from 'three';

const REFLECTION_SOURCE = `
#include <lights_fragment_maps>
#if defined( RE_IndirectSpecular ) && NUM_HEMI_LIGHTS > 0
  vec3 reflectedDirection = normalize( mix( reflect( - geometryViewDir, geometryNormal ), geometryNormal, material.roughness ) );
  radiance += getHemisphereLightIrradiance( hemisphereLights[ 0 ], reflectedDirection ) * RECIPROCAL_PI * mix( 0.25, mix( 1.4, 0.7, material.roughness ), metalnessFactor );
#endif
`;

function insertReflection(shader: WebGLProgramParametersWithUniforms): void {
  shader.fragmentShader = shader.fragmentShader.replace(
    '#include <lights_fragment_maps>',
    REFLECTION_SOURCE,
  );
}

/**
 * Makes a PBR material reflect the scene's ambient light. Metal is otherwise black without an
 * environment map, and those need float render targets that expo-gl does not guarantee.
 */
export function addAmbientReflection<Type extends Material>(material: Type): Type {
  material.onBeforeCompile = insertReflection;
  return material;
}
