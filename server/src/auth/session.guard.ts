import {
  ForbiddenException,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { Public, RequireRole } from './auth.decorators.ts';
import { readBearerToken, type AuthenticatedRequest } from './session-user.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const targets = [context.getHandler(), context.getClass()];
    const token = readBearerToken(request);
    if (!token && this.reflector.getAllAndOverride(Public, targets)) return true;

    request.user = token ? await this.sessions.findUser(token) : undefined;
    if (!request.user) throw new UnauthorizedException('A valid bearer token is required');

    const role = this.reflector.getAllAndOverride(RequireRole, targets);
    if (role && request.user.role !== role) {
      throw new ForbiddenException(`The role "${role}" is required`);
    }
    return true;
  }
}
