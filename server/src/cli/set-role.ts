import { USER_ROLES } from '../users/dto/user.dto.ts';
import { runAccountCommand } from './run-account-command.ts';

await runAccountCommand({
  field: 'role',
  choices: USER_ROLES,
  update: (users, id, role) => users.updateRole(id, role),
});
