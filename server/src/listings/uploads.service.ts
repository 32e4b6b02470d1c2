import { rm } from 'node:fs/promises';

import type { ListingUpload } from '@glowsmith/engine/store/listingRules';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { DatabaseService } from '../shared/database/database.service';
import { listings } from '../shared/database/schema';
import { ApiException } from '../shared/errors/ApiException';
import { StorageService } from '../shared/services/storage.service';
import type { ListingFiles } from './dto/input/listing-files.dto';
import { buildDownloadName } from './files/buildDownloadName';
import { inspectFile } from './files/inspectFile';
import { encodePreview, readPreviewUpload } from './files/previews';
import { buildSearchVector } from './searchTerms';

@Injectable()
export class UploadsService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly database: DatabaseService,
    private readonly storage: StorageService,
  ) {}

  /** Returns the listing's id. Whatever the outcome, no file that lacks a row remains. */
  async createListing(
    ownerId: string,
    upload: ListingUpload,
    files: ListingFiles,
  ): Promise<string> {
    try {
      return await this.storeListing(ownerId, upload, files);
    } finally {
      const { file = [], preview = [] } = files;
      for (const { path } of [...file, ...preview]) await rm(path, { force: true });
    }
  }

  private async storeListing(
    ownerId: string,
    upload: ListingUpload,
    files: ListingFiles,
  ): Promise<string> {
    const file = files.file?.[0];
    if (!file) throw new ApiException('fileMissing');
    const {
      fileType,
      extension,
      entryPaths = [],
      embeddedPreview,
    } = await inspectFile(file.path, file.size);
    const previewSource = files.preview
      ? await readPreviewUpload(files.preview[0])
      : embeddedPreview;
    const previewBytes = previewSource && (await encodePreview(previewSource));

    const { price, ...columns } = upload;
    const fileKey = await this.storage.storeUpload(file.path);
    let previewKey: string | null = null;
    let insertedId: string | undefined;
    try {
      if (previewBytes) previewKey = await this.storage.storeBytes(previewBytes);
      const insertedRows = await this.database.orm
        .insert(listings)
        .values({
          ...columns,
          ownerId,
          searchTerms: buildSearchVector(upload),
          priceCents: price,
          currency: this.config.currency,
          fileKey,
          fileName: buildDownloadName(file.originalname, extension),
          fileType,
          sizeBytes: file.size,
          entryPaths,
          previewKey,
        })
        .onConflictDoNothing({ target: [listings.ownerId, listings.uploadKey] })
        .returning({ id: listings.id });
      insertedId = insertedRows.at(0)?.id;
    } finally {
      if (!insertedId) await this.storage.deleteFiles([fileKey, previewKey]);
    }
    return insertedId ?? this.getEarlierListingId(ownerId, upload);
  }

  private async getEarlierListingId(
    ownerId: string,
    { uploadKey = '' }: ListingUpload,
  ): Promise<string> {
    const [{ id }] = await this.database.orm
      .select({ id: listings.id })
      .from(listings)
      .where(and(eq(listings.ownerId, ownerId), eq(listings.uploadKey, uploadKey)));
    return id;
  }
}
