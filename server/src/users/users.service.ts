import { Injectable, UnauthorizedException } from '@nestjs/common';

import type { UserDto } from './dto/user.dto.ts';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class UsersService {
  constructor(private readonly repository: UsersRepository) {}

  async getUser(id: string): Promise<UserDto> {
    const user = await this.repository.findById(id);
    if (!user) throw new UnauthorizedException('The account was deleted');
    return user;
  }
}
