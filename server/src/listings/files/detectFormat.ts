import type { ListingFileType } from '@glowsmith/engine/store/responses';

export const SIGNATURE_BYTES = 12;

export interface FileFormat {
  fileType: ListingFileType;
  extension: string;
}

/** Each pattern matches a file's first bytes, in hexadecimal. */
const SIGNATURES: [RegExp, FileFormat][] = [
  [/^676c5446/, { fileType: 'glb', extension: 'glb' }], // glTF
  [/^504b0304/, { fileType: 'pack', extension: 'zip' }], // PK
  [/^89504e470d0a1a0a/, { fileType: 'image', extension: 'png' }],
  [/^ffd8ff/, { fileType: 'image', extension: 'jpg' }],
  [/^52494646.{8}57454250/, { fileType: 'image', extension: 'webp' }], // RIFF, size, WEBP
  [/^52494646.{8}57415645/, { fileType: 'sound', extension: 'wav' }], // RIFF, size, WAVE
  [/^4f676753/, { fileType: 'sound', extension: 'ogg' }], // OggS
  [/^(494433|ff[ef][23ab])/, { fileType: 'sound', extension: 'mp3' }], // ID3, or a layer III frame
];

export function detectFormat(bytes: Buffer): FileFormat | undefined {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTES);
  return SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
}
