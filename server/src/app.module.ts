import { type DynamicModule, Module } from '@nestjs/common';

import { AccountsModule } from './accounts/accounts.module';
import { AiModule } from './ai/ai.module';
import { AuthModule } from './auth/auth.module';
import { HealthController } from './health/health.controller';
import { ListingsModule } from './listings/listings.module';
import { PurchasesModule } from './purchases/purchases.module';
import { type ServerDependencies, SharedModule } from './shared/shared.module';

@Module({
  imports: [AuthModule, AccountsModule, ListingsModule, PurchasesModule, AiModule],
  controllers: [HealthController],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [SharedModule.register(dependencies)] };
  }
}
