import { Module } from '@nestjs/common';

import { UsersModule } from '../../src/users/users.module.ts';
import { PurchasesController } from './purchases.controller.ts';

@Module({ imports: [UsersModule], controllers: [PurchasesController] })
export class PurchasesModule {}
