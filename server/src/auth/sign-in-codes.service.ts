import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { HttpStatus, Injectable } from '@nestjs/common';
import { subHours, subMinutes } from 'date-fns';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../core/accounts/sign-in.ts';
import { ApiError } from '../common/api-error.ts';
import { InjectConfig, type ServerConfig } from '../config/server-config.ts';
import { Database } from '../database/database.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';
import { SignInMailer } from './sign-in-mailer.ts';

const MAX_ATTEMPT_COUNT = 5;
const LIMIT_WINDOW_HOURS = 1;

@Injectable()
export class SignInCodesService {
  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly repository: SignInCodesRepository,
    private readonly mailer: SignInMailer,
  ) {}

  /** Never reads the accounts, so the answer cannot reveal whether the address has one. */
  async sendCode(email: string, ip: string): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const requestId = await this.admitRequest(email, this.hashText(ip));
    try {
      await this.mailer.sendCode(email, code);
    } catch (error) {
      await this.repository.deleteRequest(requestId);
      throw error;
    }
    await this.database.runTransaction(async () => {
      await this.database.lockKey(email);
      await this.repository.activateCode(requestId, email, this.hashCode(email, code));
    });
  }

  /** Runs `operation` if the code is valid. The code stays usable if `operation` throws. */
  async redeemCode<T>(email: string, code: string, operation: () => Promise<T>): Promise<T> {
    const outcome = await this.database.runTransaction(async () => {
      const createdAfter = subMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES);
      const storedCode = await this.repository.lockCode(email, createdAfter);
      if (!storedCode || storedCode.failureCount >= MAX_ATTEMPT_COUNT) {
        throw new ApiError(HttpStatus.UNAUTHORIZED, 'CODE_EXPIRED', 'email has no usable code');
      }
      if (!timingSafeEqual(storedCode.codeHash, this.hashCode(email, code))) {
        // Throwing here would roll the count back.
        await this.repository.countFailure(storedCode.id);
        return undefined;
      }
      await this.repository.revokeCode(storedCode.id);
      return { result: await operation() };
    });

    if (!outcome) throw new ApiError(HttpStatus.UNAUTHORIZED, 'CODE_INVALID', 'code is incorrect');
    return outcome.result;
  }

  /** Call it before the user's row is deleted. */
  deleteCodesOfUser(userId: string): Promise<void> {
    return this.repository.deleteCodesOfUser(userId);
  }

  /** An expired code is kept for as long as it counts towards the limits. */
  deleteExpiredCodes(currentTime: Date): Promise<void> {
    return this.repository.deleteCodesBefore(subHours(currentTime, LIMIT_WINDOW_HOURS));
  }

  /** Counts a request against both limits, and returns its id. */
  private admitRequest(email: string, ipHash: Buffer): Promise<string> {
    return this.database.runTransaction(async () => {
      await this.database.lockKey(email);
      await this.database.lockKey(ipHash.toString('hex'));
      const now = new Date();
      const since = subHours(now, LIMIT_WINDOW_HOURS);
      const { addressCount, ipCount } = await this.repository.countRequests(email, ipHash, since);
      if (
        addressCount >= this.config.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR ||
        ipCount >= this.config.SIGN_IN_CODES_PER_IP_PER_HOUR
      ) {
        const message = 'The hourly limit of codes for this email or IP address is reached';
        throw new ApiError(HttpStatus.TOO_MANY_REQUESTS, 'CODE_LIMIT_REACHED', message);
      }
      return this.repository.insertRequest(email, ipHash, now);
    });
  }

  private hashCode(email: string, code: string): Buffer {
    return this.hashText(`${email} ${code}`);
  }

  /** Keyed, because a plain hash of six digits or of an IP address is reversed by enumeration. */
  private hashText(text: string): Buffer {
    return createHmac('sha256', this.config.SIGN_IN_CODE_SECRET).update(text).digest();
  }
}
