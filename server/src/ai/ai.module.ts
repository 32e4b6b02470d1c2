import { Module } from '@nestjs/common';

import { AiController } from './ai.controller';
import { AiService } from './ai.service';
import { ProviderHttpService } from './provider-http.service';

@Module({ controllers: [AiController], providers: [AiService, ProviderHttpService] })
export class AiModule {}
