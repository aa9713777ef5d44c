import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Query } from '@nestjs/common';

import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { TripPageQueryDto } from '../trips/dto/trip-query.dto.ts';
import { UserChangesDto } from '../users/dto/user-changes.dto.ts';
import { UserDto } from '../users/dto/user.dto.ts';
import { AccountExportService } from './account-export.service.ts';
import { AccountService } from './account.service.ts';
import { AccountExportDto, TripExportDto } from './dto/account-export.dto.ts';

@Controller('v1/me')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly accountExport: AccountExportService,
  ) {}

  @Patch()
  updateAccount(
    @CurrentUser() user: SessionUser,
    @Body() changes: UserChangesDto,
  ): Promise<UserDto> {
    return this.account.updateAccount(user.id, changes);
  }

  /** Deletes the account and its data. Its hazards stay, without reporter and note. */
  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentUser() user: SessionUser): Promise<void> {
    return this.account.deleteAccount(user.id);
  }

  /** Returns the rider's data, except trips. */
  @Get('export')
  exportAccount(@CurrentUser() user: SessionUser): Promise<AccountExportDto> {
    return this.accountExport.exportAccount(user.id);
  }

  /** Returns a page of the rider's trips with their tracks. */
  @Get('export/trips')
  exportTrips(
    @CurrentUser() user: SessionUser,
    @Query() { cursor }: TripPageQueryDto,
  ): Promise<TripExportDto> {
    return this.accountExport.exportTrips(user.id, cursor);
  }
}
