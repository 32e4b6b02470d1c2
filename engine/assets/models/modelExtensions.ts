/** Import replaces these with core glTF, so no renderer needs a decoder. */
export const DECODED_EXTENSIONS = [
  'EXT_meshopt_compression',
  'EXT_texture_avif',
  'KHR_draco_mesh_compression',
  'KHR_materials_pbrSpecularGlossiness',
  'KHR_meshopt_compression',
  'KHR_texture_basisu',
];

/** These stay in the stored model. */
export const RETAINED_EXTENSIONS = [
  'EXT_mesh_gpu_instancing',
  'EXT_texture_webp',
  'KHR_lights_punctual',
  'KHR_materials_anisotropy',
  'KHR_materials_clearcoat',
  'KHR_materials_dispersion',
  'KHR_materials_emissive_strength',
  'KHR_materials_ior',
  'KHR_materials_iridescence',
  'KHR_materials_sheen',
  'KHR_materials_specular',
  'KHR_materials_transmission',
  'KHR_materials_unlit',
  'KHR_materials_variants',
  'KHR_materials_volume',
  'KHR_mesh_quantization',
  'KHR_texture_transform',
];

export function isSupportedExtension(name: string): boolean {
  return DECODED_EXTENSIONS.includes(name) || RETAINED_EXTENSIONS.includes(name);
}
