import { createCallPatternSource } from '../project/edits/codeReferences';
import type { AssetRecord } from '../project/records/asset';
import { listAssetAliases } from './assetAliases';

const STRING_LITERAL_PATTERN = /"((?:[^"\\\n]|\\.)*)"/g;
const CALL_CONTEXT_LENGTH = 80;

/** Matches source that ends where the asset argument of a call such as `Audio.Play(` begins. */
function createCallPattern({ type }: AssetRecord): RegExp | null {
  return type === 'sound' || type === 'image'
    ? new RegExp(`${createCallPatternSource(type)}$`, 'i')
    : null;
}

/**
 * Replaces each string literal that names `asset` with the result of `getReplacement`, which gets
 * the index in `listAssetAliases`. A bare name such as `"jump"` may as well be a tag or an input
 * action, so it counts only as the argument of a function that takes this type of asset.
 */
function replaceReferences(
  source: string,
  asset: AssetRecord,
  getReplacement: (aliasIndex: number) => string,
): string {
  const aliases = listAssetAliases(asset);
  const callPattern = createCallPattern(asset);
  return source.replace(STRING_LITERAL_PATTERN, (literal, text: string, offset: number) => {
    const aliasIndex = aliases.lastIndexOf(text);
    if (aliasIndex < 0) return literal;
    const isReference =
      asset.path.endsWith(text) ||
      callPattern?.test(source.slice(Math.max(0, offset - CALL_CONTEXT_LENGTH), offset));
    return isReference ? `"${getReplacement(aliasIndex)}"` : literal;
  });
}

export function hasScriptReference(source: string, asset: AssetRecord): boolean {
  return replaceReferences(source, asset, () => '') !== source;
}

/** Returns `source` with its references to `asset` spelled for `newPath`, each in its own form. */
export function updateScriptReferences(
  source: string,
  asset: AssetRecord,
  newPath: string,
): string {
  const newAliases = listAssetAliases({ path: newPath });
  return replaceReferences(source, asset, (aliasIndex) => newAliases[aliasIndex]);
}
