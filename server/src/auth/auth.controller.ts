import { Body, Controller, Delete, HttpCode, HttpStatus, Ip, Post, Req } from '@nestjs/common';
import type { Request } from 'express';

import { Public } from './auth.decorators.ts';
import { AuthService } from './auth.service.ts';
import {
  AccountRequestDto,
  CodeRequestDto,
  SessionDto,
  SessionRequestDto,
} from './dto/sign-in.dto.ts';
import { readBearerToken } from './session-user.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Controller('v1/auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @Post('codes')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendCode(@Body() { email }: CodeRequestDto, @Ip() ip: string): Promise<void> {
    return this.codes.sendCode(email, ip);
  }

  @Public()
  @Post('sessions')
  signIn(@Body() request: SessionRequestDto): Promise<SessionDto> {
    return this.auth.signIn(request);
  }

  @Public()
  @Post('accounts')
  createAccount(@Body() request: AccountRequestDto): Promise<SessionDto> {
    return this.auth.createAccount(request);
  }

  @Delete('sessions/current')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@Req() request: Request): Promise<void> {
    return this.sessions.revokeSession(readBearerToken(request));
  }
}
