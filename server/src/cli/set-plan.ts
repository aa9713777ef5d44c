import { USER_PLANS } from '../users/dto/user.dto.ts';
import { runAccountCommand } from './run-account-command.ts';

await runAccountCommand({
  field: 'plan',
  choices: USER_PLANS,
  update: (users, id, plan) => users.updatePlan(id, plan),
});
