import { AppError } from '@glowsmith/engine/errors/AppError';
import { joinPath } from '@glowsmith/engine/files/paths';
import { createId } from '@glowsmith/engine/project/primitives';
import type { ListingFormInput } from '@glowsmith/engine/store/listingRules';
import { MAX_LISTING_FILE_BYTES } from '@glowsmith/engine/store/listingRules';
import type { Listing } from '@glowsmith/engine/store/responses';
import { listingSchema } from '@glowsmith/engine/store/responses';

import type { DeviceServices } from '../DeviceServices';
import { ENDPOINTS } from './endpoints';
import type { ServerClient, TransferOptions } from './ServerClient';

/** React Native passes a response through one base64 string, so a large file comes in ranges. */
const DOWNLOAD_RANGE_BYTES = 4 * 1024 * 1024;

export async function downloadListingFile(
  client: ServerClient,
  { id, sizeBytes }: Listing,
  { signal, onProgress }: TransferOptions,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(sizeBytes, MAX_LISTING_FILE_BYTES));
  for (let offset = 0; offset < bytes.length;) {
    const length = Math.min(DOWNLOAD_RANGE_BYTES, bytes.length - offset);
    const body = await client.transfer(
      {
        url: ENDPOINTS.listingFile(id),
        responseType: 'arraybuffer',
        headers: { Range: `bytes=${offset}-${offset + length - 1}` },
      },
      { signal, onProgress: (progress) => onProgress((offset + progress * length) / bytes.length) },
    );
    const range = new Uint8Array(body as ArrayBuffer);
    // A proxy that ignores Range answers with the whole file.
    if (range.length === bytes.length) return range;
    if (range.length !== length) throw new AppError('server.internalError');
    bytes.set(range, offset);
    offset += length;
  }
  return bytes;
}

export interface ListingUploadRequest {
  fields: ListingFormInput & { uploadKey: string };
  file: { name: string; bytes: Uint8Array };
  previewPng: Uint8Array | null;
}

export async function uploadListing(
  client: ServerClient,
  { fileSystem, cacheDirectory, createFormFile }: DeviceServices,
  { fields, file, previewPng }: ListingUploadRequest,
  options: TransferOptions,
): Promise<Listing> {
  if (file.bytes.length > MAX_LISTING_FILE_BYTES) throw new AppError('server.requestTooLarge');
  const directory = joinPath(cacheDirectory, createId());
  const form = new FormData();
  async function appendFile(fieldName: string, fileName: string, bytes: Uint8Array): Promise<void> {
    const path = joinPath(directory, fieldName);
    await fileSystem.writeBytes(path, bytes);
    form.append(fieldName, createFormFile(path, fileName));
  }
  await fileSystem.makeDirectory(directory);
  try {
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    if (previewPng) await appendFile('preview', 'preview.png', previewPng);
    await appendFile('file', file.name, file.bytes);
    return listingSchema.parse(
      await client.transfer({ method: 'POST', url: ENDPOINTS.listings, data: form }, options),
    );
  } finally {
    await fileSystem.remove(directory);
  }
}
