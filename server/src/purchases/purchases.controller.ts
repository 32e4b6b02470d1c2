import {
  type Purchase,
  type PurchasePage,
  purchasePageSchema,
  purchaseSchema,
  type StoreSettings,
  storeSettingsSchema,
} from '@glowsmith/engine/store/responses';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';

import type { AccountRow } from '../shared/database/schema';
import { CurrentAccount, RequireAccount } from '../shared/decorators/account.decorators';
import { ListingId } from '../shared/decorators/listing-id.decorator';
import { type PageQuery, pageQuerySchema } from '../shared/pagination';
import { StorageService } from '../shared/services/storage.service';
import { type PurchaseRequest, purchaseRequestSchema } from './dto/input/purchase-request.dto';
import { PurchasesService } from './purchases.service';

@Controller()
export class PurchasesController {
  constructor(
    private readonly purchases: PurchasesService,
    private readonly storage: StorageService,
  ) {}

  @Get('store/settings')
  @ApiOkResponse({ standardSchema: storeSettingsSchema })
  getStoreSettings(): StoreSettings {
    return this.purchases.getStoreSettings();
  }

  @Post('assets/:id/purchase')
  @RequireAccount()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: purchaseSchema })
  purchaseListing(
    @ListingId() listingId: string,
    @CurrentAccount() account: AccountRow,
    @Body({ schema: purchaseRequestSchema }) body: PurchaseRequest,
  ): Promise<Purchase> {
    return this.purchases.purchaseListing(listingId, account.id, body.receipt);
  }

  @Get('assets/:id/file')
  @RequireAccount()
  @ApiProduces('application/octet-stream')
  async sendFile(
    @ListingId() listingId: string,
    @CurrentAccount() account: AccountRow,
    @Res() response: Response,
  ): Promise<void> {
    const listing = await this.purchases.authorizeDownload(listingId, account.id);
    response.download(listing.fileKey, listing.fileName, {
      root: this.storage.filesDirectory,
      headers: { 'Content-Type': 'application/octet-stream', 'Cache-Control': 'private, no-store' },
    });
  }

  @Get('me/purchases')
  @RequireAccount()
  @ApiOkResponse({ standardSchema: purchasePageSchema })
  listPurchases(
    @CurrentAccount() account: AccountRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<PurchasePage> {
    return this.purchases.listPurchases(account.id, query);
  }
}
