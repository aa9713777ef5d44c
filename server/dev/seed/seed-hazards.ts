import { randomUUID } from 'node:crypto';

import type { INestApplicationContext } from '@nestjs/common';
import { subHours } from 'date-fns';

import type { HazardReportDto } from '../../src/hazards/dto/hazard-request.dto.ts';
import { HazardsService } from '../../src/hazards/hazards.service.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { SAMPLE_ACCOUNTS } from './sample-accounts.ts';

/** Invented reports in the sample region. */
const SAMPLE_HAZARDS: HazardReportDto[] = [
  {
    type: 'pothole',
    lat: 60.1706,
    lng: 24.94916,
    note: 'Deep hole by the kerb, hard to see in the rain.',
  },
  { type: 'construction', lat: 60.16694, lng: 24.94016, note: 'Scaffolding narrows the lane.' },
  { type: 'glass', lat: 60.16551, lng: 24.94783 },
  {
    type: 'junction',
    lat: 60.17385,
    lng: 24.95045,
    note: 'Turning cars cut across the bike lane.',
  },
];

export async function seedHazards(app: INestApplicationContext): Promise<void> {
  const hazards = app.get(HazardsService);
  const users = app.get(UsersRepository);
  const reporter = await users.findByEmail(SAMPLE_ACCOUNTS.plus.email);
  const voter = await users.findByEmail(SAMPLE_ACCOUNTS.moderator.email);
  if (!reporter || !voter) throw new Error('seedAccounts must run before seedHazards');

  for (const [index, report] of SAMPLE_HAZARDS.entries()) {
    const confirmedAt = subHours(new Date(), index + 1);
    const createdAt = subHours(confirmedAt, 12 * index + 1);
    const { id } = await hazards.reportHazard(randomUUID(), reporter.id, { ...report, createdAt });
    await hazards.voteOnHazard(id, voter.id, { vote: 'confirm', at: confirmedAt });
  }
}
