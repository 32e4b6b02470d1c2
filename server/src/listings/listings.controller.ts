import {
  type ListingUpdate,
  listingUpdateSchema,
  type ListingUpload,
} from '@glowsmith/engine/store/listingRules';
import {
  type ListingDetail,
  listingDetailSchema,
  type ListingPage,
  listingPageSchema,
} from '@glowsmith/engine/store/responses';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
  Res,
  UploadedFiles,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { FileFieldsInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiCreatedResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';

import type { AccountRow } from '../shared/database/schema';
import {
  AcceptAccount,
  CurrentAccount,
  RequireAccount,
} from '../shared/decorators/account.decorators';
import { ListingId } from '../shared/decorators/listing-id.decorator';
import { ApiException } from '../shared/errors/ApiException';
import { type PageQuery, pageQuerySchema } from '../shared/pagination';
import { StorageService } from '../shared/services/storage.service';
import { type ListingFiles, multipartBodySchema } from './dto/input/listing-files.dto';
import { type SearchQuery, searchQuerySchema } from './dto/input/search-query.dto';
import { ListingsService } from './listings.service';
import { SearchService } from './search.service';
import { UploadLimitGuard } from './upload-limit.guard';
import { UploadsService } from './uploads.service';

@Controller()
export class ListingsController {
  constructor(
    private readonly listings: ListingsService,
    private readonly search: SearchService,
    private readonly uploads: UploadsService,
    private readonly storage: StorageService,
  ) {}

  @Get('assets')
  @ApiOkResponse({ standardSchema: listingPageSchema })
  searchListings(@Query({ schema: searchQuerySchema }) query: SearchQuery): Promise<ListingPage> {
    return this.search.searchListings(query);
  }

  @Get('me/assets')
  @RequireAccount()
  @ApiOkResponse({ standardSchema: listingPageSchema })
  listOwnListings(
    @CurrentAccount() account: AccountRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ListingPage> {
    return this.search.listListingsOfOwner(account.id, query);
  }

  // Decorators apply from the bottom up, so the account guard runs before `UploadLimitGuard`.
  @Post('assets')
  @UseGuards(UploadLimitGuard)
  @RequireAccount()
  @UseInterceptors(
    FileFieldsInterceptor([
      { name: 'file', maxCount: 1 },
      { name: 'preview', maxCount: 1 },
    ]),
  )
  @ApiConsumes('multipart/form-data')
  @ApiCreatedResponse({ standardSchema: listingDetailSchema })
  async createListing(
    @CurrentAccount() account: AccountRow,
    @Body({ schema: multipartBodySchema }) upload: ListingUpload,
    @UploadedFiles() files: ListingFiles | undefined,
  ): Promise<ListingDetail> {
    const listingId = await this.uploads.createListing(account.id, upload, files ?? {});
    return this.listings.getListingDetail(listingId, account.id);
  }

  @Get('assets/:id')
  @AcceptAccount()
  @ApiOkResponse({ standardSchema: listingDetailSchema })
  getListing(
    @ListingId() listingId: string,
    @CurrentAccount() account: AccountRow | undefined,
  ): Promise<ListingDetail> {
    return this.listings.getListingDetail(listingId, account?.id);
  }

  @Get('assets/:id/preview')
  @AcceptAccount()
  @ApiProduces('image/webp')
  async sendPreview(
    @ListingId() listingId: string,
    @CurrentAccount() account: AccountRow | undefined,
    @Res() response: Response,
  ): Promise<void> {
    const { listing } = await this.listings.getVisibleListing(listingId, account?.id);
    if (listing.previewKey === null) throw new ApiException('notFound');
    const cacheScope = listing.status === 'published' ? 'public' : 'private';
    response.sendFile(listing.previewKey, {
      root: this.storage.filesDirectory,
      headers: { 'Content-Type': 'image/webp', 'Cache-Control': `${cacheScope}, max-age=86400` },
    });
  }

  @Patch('assets/:id')
  @RequireAccount()
  @ApiOkResponse({ standardSchema: listingDetailSchema })
  async updateListing(
    @ListingId() listingId: string,
    @CurrentAccount() account: AccountRow,
    @Body({ schema: listingUpdateSchema }) update: ListingUpdate,
  ): Promise<ListingDetail> {
    await this.listings.updateListing(listingId, account.id, update);
    return this.listings.getListingDetail(listingId, account.id);
  }

  @Delete('assets/:id')
  @RequireAccount()
  @HttpCode(HttpStatus.NO_CONTENT)
  removeListing(
    @ListingId() listingId: string,
    @CurrentAccount() account: AccountRow,
  ): Promise<void> {
    return this.listings.removeOwnListing(listingId, account.id);
  }
}
