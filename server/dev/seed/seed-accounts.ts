import type { INestApplicationContext } from '@nestjs/common';

import { UsersRepository } from '../../src/users/users.repository.ts';
import { SAMPLE_ACCOUNTS } from './sample-accounts.ts';

/** Creates the missing sample accounts. Returns true if the database held none of them. */
export async function seedAccounts(app: INestApplicationContext): Promise<boolean> {
  const users = app.get(UsersRepository);
  let isFirstRun = true;
  for (const account of Object.values(SAMPLE_ACCOUNTS)) {
    if (await users.findByEmail(account.email)) {
      isFirstRun = false;
      continue;
    }
    const { id } = await users.insertUser(account.email, account.displayName);
    await users.updateRole(id, account.role);
    await users.updatePlan(id, account.plan);
  }
  return isFirstRun;
}
