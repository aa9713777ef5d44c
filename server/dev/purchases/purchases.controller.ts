import { Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';

import { CurrentUser, Public } from '../../src/auth/auth.decorators.ts';
import type { SessionUser } from '../../src/auth/session-user.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';

/** Stands in for an app store, which lists a price and confirms a payment to the server. */
@Controller('dev/purchases')
export class PurchasesController {
  constructor(private readonly users: UsersRepository) {}

  @Public()
  @Get('offer')
  getOffer(): { monthlyPrice: string } {
    return { monthlyPrice: '€2.99' };
  }

  @Post()
  @HttpCode(HttpStatus.NO_CONTENT)
  grantPlus(@CurrentUser() user: SessionUser): Promise<void> {
    return this.users.updatePlan(user.id, 'plus');
  }
}
