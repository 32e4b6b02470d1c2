/** The resource packs that ship with the app. `pages/packs/` generates them. */
export const BUNDLED_PACK_KEYS = [
  'platformer',
  'space',
  'puzzle',
  'islands',
  'interface',
  'sounds',
] as const;
export type BundledPackKey = (typeof BUNDLED_PACK_KEYS)[number];

/** Returns the pack's path below mobile/assets/generated/. */
export function getBundledPackPath(packKey: BundledPackKey): string {
  return `packs/${packKey}.zip`;
}
