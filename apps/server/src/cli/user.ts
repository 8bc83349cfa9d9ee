import {ROLES, type Role} from '@badge/contract';
import {Command, Option} from 'commander';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {institutions, users} from '../database/schema';
import {resetSignIn} from '../features/auth/lock';
import {findInstitution} from '../features/institutions/institutions';
import {APPOINTED_ROLES, appointUser, setDisabled, type AppointedRole} from '../features/institutions/users';
import {administer} from './administer';
import {institutionOption, parseEmail} from './arguments';
import {printTable} from './table';

export const userCommand: Command = new Command('user').description(
  'Operators scan badges, and reviewers decide cases. Both are made here, and sign in to the app with an e-mailed code. Holders register themselves.',
);

const forAddress = (name: string, description: string): Command =>
  userCommand.command(name).description(description).argument('<email>', "the account's address", parseEmail);

forAddress('add', 'add an operator or a reviewer')
  .addOption(institutionOption().makeOptionMandatory())
  .addOption(new Option('--role <role>', 'what the account may do').choices(APPOINTED_ROLES).makeOptionMandatory())
  .action((email: string, {institution, role}: {institution: string; role: AppointedRole}) =>
    administer(async admin => {
      await appointUser(admin, {email, role, institutionId: (await findInstitution(admin, institution)).id});
      console.log(`Added ${email} as ${role} of ${institution}.`);
    }),
  );

forAddress('disable', "sign an account out and keep it out; a holder's badge then scans as unknown").action((email: string) =>
  administer(async admin => {
    await setDisabled(admin, email, true);
    console.log(`Disabled ${email}.`);
  }),
);

forAddress('enable', 'let a disabled account sign in again').action((email: string) =>
  administer(async admin => {
    await setDisabled(admin, email, false);
    console.log(`Enabled ${email}.`);
  }),
);

forAddress('unlock', 'lift the lock after five wrong codes, and the limit on codes sent; the address needs no account yet').action((email: string) =>
  administer(async admin => {
    await resetSignIn(admin, email);
    console.log(`${email} can ask for a new code.`);
  }),
);

userCommand
  .command('list')
  .description('list the accounts')
  .addOption(institutionOption())
  .addOption(new Option('--role <roles...>', 'only these roles').choices(ROLES))
  .action(({institution, role}: {institution?: string; role?: Role[]}) =>
    administer(async admin => {
      const only = institution ? eq(users.institutionId, (await findInstitution(admin, institution)).id) : undefined;
      const rows = await admin.db
        .select({code: institutions.code, email: users.email, role: users.role, disabledAt: users.disabledAt})
        .from(users)
        .innerJoin(institutions, eq(institutions.id, users.institutionId))
        .where(and(only, role && inArray(users.role, role)))
        // Byte order sorts several times faster than a language's.
        .orderBy(...[institutions.code, users.role, users.email].map(column => sql`${column} collate "C"`));
      printTable(
        ['INSTITUTION', 'EMAIL', 'ROLE', 'STATE'],
        rows.map(user => [user.code, user.email, user.role, user.disabledAt ? 'disabled' : 'enabled']),
      );
    }),
  );
