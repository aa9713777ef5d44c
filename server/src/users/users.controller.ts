import { Controller, Get } from '@nestjs/common';

import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { UserDto } from './dto/user.dto.ts';
import { UsersService } from './users.service.ts';

@Controller('v1/me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  getUser(@CurrentUser() user: SessionUser): Promise<UserDto> {
    return this.users.getUser(user.id);
  }
}
