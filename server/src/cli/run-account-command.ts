import { Option, program } from 'commander';

import { normalizeEmail } from '../../../core/accounts/sign-in.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { runProgram } from './run-program.ts';
import { runWithDatabase } from './run-with-database.ts';

interface AccountCommand<Field extends string, Value extends string> {
  field: Field;
  choices: readonly Value[];
  update: (users: UsersRepository, id: string, value: Value) => Promise<void>;
}

/** Runs `set:FIELD --email ADDRESS --FIELD VALUE`, which changes one field of one account. */
export async function runAccountCommand<Field extends string, Value extends string>({
  field,
  choices,
  update,
}: AccountCommand<Field, Value>): Promise<void> {
  const valueOption = new Option(`--${field} <${field}>`, `the new ${field}`);
  const options = program
    .name(`set:${field}`)
    .description(`Sets the ${field} of an account. Running servers apply it at once.`)
    .requiredOption('--email <address>', "the account's email address")
    .addOption(valueOption.choices(choices).makeOptionMandatory())
    .showHelpAfterError()
    .parse()
    .opts<{ email: string } & Record<Field, Value>>();
  const email = normalizeEmail(options.email);

  await runProgram(() =>
    runWithDatabase(async (database) => {
      const users = new UsersRepository(database);
      const user = await users.findByEmail(email);
      if (!user) throw new Error(`No account has the email address ${email}`);
      await update(users, user.id, options[field]);
      console.log(`The ${field} of ${email} is now ${options[field]}`);
    }),
  );
}
