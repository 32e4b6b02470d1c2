import { strFromU8 } from 'fflate';

const REPLACEMENT_CHARACTER = '\ufffd';
/** Code page 437 from 0x80, the encoding of a name that is not UTF-8. */
const CODE_PAGE_437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

/**
 * Returns an entry's path as common archivers mean it: macOS writes decomposed UTF-8 without the
 * UTF-8 flag, Windows Explorer writes code page 437, and PowerShell separates with backslashes.
 */
export function decodeEntryName(bytes: Uint8Array): string {
  const utf8Name = strFromU8(bytes);
  const name = utf8Name.includes(REPLACEMENT_CHARACTER) ? decodeCodePage437(bytes) : utf8Name;
  return name
    .normalize('NFC')
    .replace(/\\/g, '/')
    .replace(/^(\.\/)+/, '');
}

function decodeCodePage437(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CODE_PAGE_437[byte - 0x80],
  ).join('');
}
