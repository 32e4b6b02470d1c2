import { MAX_LISTING_FILE_BYTES } from '@glowsmith/engine/store/listingRules';
import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';

import { StorageService } from '../shared/services/storage.service';
import { ListingsController } from './listings.controller';
import { ListingsService } from './listings.service';
import { SearchService } from './search.service';
import { UploadsService } from './uploads.service';

@Module({
  imports: [
    MulterModule.registerAsync({
      inject: [StorageService],
      useFactory: (storage: StorageService) => ({
        dest: storage.incomingDirectory,
        defParamCharset: 'utf8',
        limits: { fileSize: MAX_LISTING_FILE_BYTES, files: 2, fields: 16, fieldSize: 16 * 1024 },
      }),
    }),
  ],
  controllers: [ListingsController],
  providers: [ListingsService, SearchService, UploadsService],
  exports: [ListingsService],
})
export class ListingsModule {}
