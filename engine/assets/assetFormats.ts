import { getExtension } from '../files/paths';

export type ImportableType = 'image' | 'sound' | 'glb' | 'animation';

const FORMAT_BY_EXTENSION = new Map<string, { type: ImportableType; mimeType: string }>([
  ['png', { type: 'image', mimeType: 'image/png' }],
  ['jpg', { type: 'image', mimeType: 'image/jpeg' }],
  ['jpeg', { type: 'image', mimeType: 'image/jpeg' }],
  ['webp', { type: 'image', mimeType: 'image/webp' }],
  ['ogg', { type: 'sound', mimeType: 'audio/ogg' }],
  ['mp3', { type: 'sound', mimeType: 'audio/mpeg' }],
  ['wav', { type: 'sound', mimeType: 'audio/wav' }],
  ['glb', { type: 'glb', mimeType: 'model/gltf-binary' }],
  ['json', { type: 'animation', mimeType: 'application/json' }],
]);

export function findImportableType(path: string): ImportableType | undefined {
  return FORMAT_BY_EXTENSION.get(getExtension(path))?.type;
}

export function getMimeType(path: string): string {
  return FORMAT_BY_EXTENSION.get(getExtension(path))?.mimeType ?? 'application/octet-stream';
}
