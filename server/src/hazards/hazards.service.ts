import { HttpStatus, Injectable, NotFoundException } from '@nestjs/common';
import { clamp, subMilliseconds } from 'date-fns';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import { hasHazardExpired, HAZARD_LIFETIME_MS } from '../../../core/hazards/hazard.ts';
import { ApiError } from '../common/api-error.ts';
import { Database } from '../database/database.ts';
import { UsersRepository } from '../users/users.repository.ts';
import type { HazardReportDto, HazardVoteDto } from './dto/hazard-request.dto.ts';
import type { HazardDto, HazardListDto } from './dto/hazard.dto.ts';
import { HazardFeedbackRepository } from './hazard-feedback.repository.ts';
import { HazardsRepository } from './hazards.repository.ts';

/** The PostgreSQL channel that carries each changed hazard as JSON. */
export const HAZARD_CHANNEL = 'hazard_changed';

export const MAX_LIST_LENGTH = 1000;

const REPORTS_PER_HOUR = 10;
const CONFIRMED_HAZARD_XP = 20;

@Injectable()
export class HazardsService {
  constructor(
    private readonly database: Database,
    private readonly hazards: HazardsRepository,
    private readonly feedback: HazardFeedbackRepository,
    private readonly users: UsersRepository,
  ) {}

  async listActiveHazards(bbox: BoundingBox): Promise<HazardListDto> {
    const items = await this.hazards.listActive(bbox, MAX_LIST_LENGTH + 1);
    return { items: items.slice(0, MAX_LIST_LENGTH), isTruncated: items.length > MAX_LIST_LENGTH };
  }

  /** For moderators only: it includes hidden hazards and their notes, after the active ones. */
  listFlaggedHazards(minFlagCount: number, limit: number): Promise<HazardDto[]> {
    return this.hazards.listFlagged(minFlagCount, limit);
  }

  countActiveHazards(bbox: BoundingBox): Promise<number> {
    return this.hazards.countActive(bbox);
  }

  /** A repeated report returns the stored hazard, and does not count towards the limit. */
  reportHazard(id: string, userId: string, report: HazardReportDto): Promise<HazardDto> {
    return this.database.runTransaction(async () => {
      await this.users.lockUser(userId);
      const storedHazard = await this.hazards.findOwnReport(id, userId);
      if (storedHazard) return storedHazard;

      if ((await this.hazards.countReportsInLastHour(userId)) >= REPORTS_PER_HOUR) {
        const message = `A rider may report ${REPORTS_PER_HOUR} hazards per hour`;
        throw new ApiError(HttpStatus.TOO_MANY_REQUESTS, 'HAZARD_LIMIT_REACHED', message);
      }
      const createdAt = clampClientTime(report.createdAt);
      return this.publishHazard(
        await this.hazards.insertHazard(id, userId, { ...report, createdAt }),
      );
    });
  }

  /** A vote on a hazard that is no longer active is accepted and changes nothing. */
  voteOnHazard(id: string, userId: string, { vote, at }: HazardVoteDto): Promise<HazardDto> {
    return this.withLockedFeedback(id, userId, async (hazard) => {
      if (hazard.status !== 'active') return hazard;
      if (hasHazardExpired(hazard, Date.now())) return this.publishHazard(hazard);

      await this.feedback.upsertVote(id, userId, vote, clampClientTime(at));
      const votedHazard = await this.publishHazard(hazard);
      const unpaidReporterId = votedHazard.peerConfirms > 0 && (await this.hazards.markXpPaid(id));
      if (unpaidReporterId) await this.users.addXp(unpaidReporterId, CONFIRMED_HAZARD_XP);
      return votedHazard;
    });
  }

  flagHazard(id: string, userId: string): Promise<HazardDto> {
    return this.withLockedFeedback(id, userId, async (hazard) => {
      await this.feedback.insertFlag(id, userId);
      return this.publishHazard(hazard);
    });
  }

  hideHazard(id: string): Promise<HazardDto> {
    return this.withLockedHazard(id, () => this.publishHazard({ id, status: 'hidden' }));
  }

  /** Clears the flags. A hidden hazard becomes active again, unless it has expired meanwhile. */
  restoreHazard(id: string): Promise<HazardDto> {
    return this.withLockedHazard(id, async ({ status }) => {
      await this.feedback.deleteFlags(id);
      return this.publishHazard({ id, status: status === 'hidden' ? 'active' : status });
    });
  }

  /** Removes the rider's votes, flags and notes. The rider's hazards stay, anonymous. */
  removeRiderData(userId: string): Promise<void> {
    return this.database.runTransaction(async () => {
      const affectedHazards = await this.hazards.lockHazardsOfRider(userId);
      await this.feedback.deleteRiderFeedback(userId);
      await this.hazards.anonymiseReports(userId);
      for (const hazard of affectedHazards) await this.publishHazard(hazard);
    });
  }

  expireUnconfirmedHazards(currentTime: Date): Promise<void> {
    return this.database.runTransaction(async () => {
      const cutoff = subMilliseconds(currentTime, HAZARD_LIFETIME_MS);
      for (const hazard of await this.hazards.expireUnconfirmedSince(cutoff)) {
        await this.notifyInstances(hazard);
      }
    });
  }

  /** Locks the accounts before the hazard, as an account deletion does, to avoid a deadlock. */
  private withLockedFeedback(
    id: string,
    userId: string,
    operation: (hazard: HazardDto) => Promise<HazardDto>,
  ): Promise<HazardDto> {
    return this.database.runTransaction(async () => {
      await this.hazards.lockRiderAndReporter(id, userId);
      return this.withLockedHazard(id, operation);
    });
  }

  private withLockedHazard(
    id: string,
    operation: (hazard: HazardDto) => Promise<HazardDto>,
  ): Promise<HazardDto> {
    return this.database.runTransaction(async () => {
      const hazard = await this.hazards.lockHazard(id);
      if (!hazard) throw new NotFoundException(`No hazard has the id ${id}`);
      return operation(hazard);
    });
  }

  /** Recounts votes and flags, applies the expiry rules, and announces the result. */
  private async publishHazard({
    id,
    status,
  }: Pick<HazardDto, 'id' | 'status'>): Promise<HazardDto> {
    const counts = await this.feedback.countFeedback(id);
    const isExpiring = status === 'active' && hasHazardExpired(counts, Date.now());
    const hazard = await this.hazards.updateHazard(id, isExpiring ? 'expired' : status, counts);
    await this.notifyInstances(hazard);
    return hazard;
  }

  private notifyInstances(hazard: HazardDto): Promise<void> {
    return this.database.sendNotification(HAZARD_CHANNEL, JSON.stringify(hazard));
  }
}

function clampClientTime(clientTime: Date | undefined): Date {
  const now = new Date();
  return clamp(clientTime ?? now, { start: subMilliseconds(now, HAZARD_LIFETIME_MS), end: now });
}
