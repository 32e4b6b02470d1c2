import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  PACK_MANIFEST_PATH,
  type PackManifest,
  parsePackManifest,
} from '@glowsmith/engine/assets/packs/packManifest';
import { getExtension } from '@glowsmith/engine/files/paths';
import { type Category, LICENCES, listingUploadSchema } from '@glowsmith/engine/store/listingRules';
import { AccountsService } from '@glowsmith/server/src/accounts/accounts.service';
import { UploadsService } from '@glowsmith/server/src/listings/uploads.service';
import { DatabaseService } from '@glowsmith/server/src/shared/database/database.service';
import { listings } from '@glowsmith/server/src/shared/database/schema';
import { StorageService } from '@glowsmith/server/src/shared/services/storage.service';
import type { INestApplication } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { unzipSync } from 'fflate';

import { TEST_ACCOUNTS } from './testAccounts';

const PACKS_DIRECTORY = fileURLToPath(
  new URL('../../mobile/assets/generated/packs', import.meta.url),
);
const UPLOAD_KEY_PREFIX = 'bundled-';
const CATEGORIES_BY_EXTENSION: Record<string, Category> = {
  glb: 'models',
  png: 'sprites',
  json: 'sprites',
  wav: 'sounds',
  ogg: 'sounds',
  mp3: 'sounds',
};

interface BundledPack {
  fileName: string;
  bytes: Buffer;
  uploadKey: string;
}

async function readBundledPacks(): Promise<BundledPack[]> {
  const fileNames = existsSync(PACKS_DIRECTORY) ? await readdir(PACKS_DIRECTORY) : [];
  return Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.zip'))
      .sort()
      .map(async (fileName) => {
        const bytes = await readFile(join(PACKS_DIRECTORY, fileName));
        return {
          fileName,
          bytes,
          uploadKey: UPLOAD_KEY_PREFIX + createHash('sha256').update(bytes).digest('hex'),
        };
      }),
  );
}

function chooseCategory(fileName: string, { entries }: PackManifest): Category {
  if (fileName.includes('interface')) return 'interface';
  const categories = new Set(
    entries.map(({ path }) => CATEGORIES_BY_EXTENSION[getExtension(path)]),
  );
  return categories.size === 1 ? ([...categories][0] ?? 'packs') : 'packs';
}

async function createTestAccount(
  app: INestApplication,
  { email, displayName }: { email: string; displayName: string },
): Promise<string> {
  const accounts = app.get(AccountsService);
  const account = await accounts.findOrCreateAccount(email);
  if (account.displayName === '') await accounts.updateAccount(account.id, { displayName });
  return account.id;
}

/** Deletes the listings of outdated packs, and those whose file left the temporary directory. */
async function deleteStaleListings(
  app: INestApplication,
  ownerIds: string[],
  packs: BundledPack[],
): Promise<void> {
  const { orm } = app.get(DatabaseService);
  const storage = app.get(StorageService);
  for (const listing of await orm
    .select()
    .from(listings)
    .where(inArray(listings.ownerId, ownerIds))) {
    const isOutdatedPack =
      listing.uploadKey?.startsWith(UPLOAD_KEY_PREFIX) &&
      !packs.some((pack) => pack.uploadKey === listing.uploadKey);
    if (isOutdatedPack || !existsSync(storage.getFilePath(listing.fileKey))) {
      await orm.delete(listings).where(eq(listings.id, listing.id));
      await storage.deleteFiles([listing.fileKey, listing.previewKey]);
    }
  }
}

async function publishPack(
  app: INestApplication,
  ownerId: string,
  { fileName, bytes, uploadKey }: BundledPack,
  price: string,
): Promise<void> {
  const files = unzipSync(bytes, { filter: ({ name }) => name === PACK_MANIFEST_PATH });
  const manifest = parsePackManifest(files[PACK_MANIFEST_PATH]);
  const upload = listingUploadSchema.parse({
    title: manifest.title,
    description: manifest.description,
    category: chooseCategory(fileName, manifest),
    licence: LICENCES.find((licence) => licence === manifest.license),
    price,
    uploadKey,
  });
  const path = join(app.get(StorageService).incomingDirectory, uploadKey);
  await writeFile(path, bytes);
  await app.get(UploadsService).createListing(ownerId, upload, {
    file: [{ path, originalname: fileName, size: bytes.length }],
  });
}

/** Creates the test accounts and publishes the bundled packs. A second run changes nothing. */
export async function seedStore(app: INestApplication): Promise<void> {
  const publisherId = await createTestAccount(app, TEST_ACCOUNTS.publisher);
  const shopperId = await createTestAccount(app, TEST_ACCOUNTS.shopper);
  const packs = await readBundledPacks();
  await deleteStaleListings(app, [publisherId, shopperId], packs);
  for (const [index, pack] of packs.entries()) {
    // One pack has a price, so that the fake billing can be tried.
    await publishPack(app, publisherId, pack, index === 0 ? '1.99' : '0');
  }
}
