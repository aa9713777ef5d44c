import { Injectable, UnauthorizedException } from '@nestjs/common';

import type { UserDto } from './dto/user.dto.ts';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class UsersService {
  constructor(private readonly repository: UsersRepository) {}

  async getUser(id: string): Promise<UserDto> {
    return requireAccount(await this.repository.findById(id));
  }

  async getZoneSecret(id: string): Promise<string> {
    return requireAccount(await this.repository.findZoneSecret(id));
  }
}

function requireAccount<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new UnauthorizedException('The account was deleted');
  return value;
}
