import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.ts';
import { AuthCleanupJob } from './auth-cleanup.job.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInMailer } from './sign-in-mailer.ts';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    AuthCleanupJob,
    AuthService,
    SessionsRepository,
    SessionsService,
    SignInCodesRepository,
    SignInCodesService,
    SignInMailer,
  ],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
