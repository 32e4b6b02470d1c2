/** Returns the smallest single replacement that turns `oldText` into `newText`. */
export function findTextChange(
  oldText: string,
  newText: string,
): { from: number; to: number; insert: string } {
  const maxCommonLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && oldText[prefixLength] === newText[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (
    suffixLength < maxCommonLength - prefixLength &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  )
    suffixLength += 1;
  return {
    from: prefixLength,
    to: oldText.length - suffixLength,
    insert: newText.slice(prefixLength, newText.length - suffixLength),
  };
}
