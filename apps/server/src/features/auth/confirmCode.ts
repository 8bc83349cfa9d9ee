import type {accountApi, Reply} from '@badge/contract';
import {eq} from 'drizzle-orm';
import {users} from '../../database/schema';
import {Refusal} from '../../errors/refusal';
import {inTransaction, type Services} from '../../ports/services';
import {createAccount, describeUser, type Account} from './accounts';
import {findLiveCode, type EmailCode} from './codes';
import {countWrongCode, resetSignIn, takeTurn} from './lock';
import {startSession} from './sessions';

type SignedIn = Reply<typeof accountApi.confirmCode>;

const register = async (services: Services, {email, institutionId, role, language}: EmailCode): Promise<Account | undefined> =>
  institutionId && role ? createAccount(services, {email, institutionId, role, language: language ?? undefined}) : undefined;

const spendCode = async (services: Services, email: string, typed: string): Promise<SignedIn | Refusal> => {
  const failures = await takeTurn(services, email);
  const code = await findLiveCode(services, email, typed);
  if (!code) return countWrongCode(services, email, failures);
  await resetSignIn(services, email);

  // Only now, to the address's owner, is anything said about the account.
  const [existing] = await services.db.select().from(users).where(eq(users.email, email)).for('no key update');
  const account = existing ?? (await register(services, code));
  if (!account) return new Refusal(404, 'no_account', 'This address has no account. Register first.');
  if (account.disabledAt) return new Refusal(409, 'account_disabled', 'This account is disabled. Contact your institution.');
  return {token: await startSession(services, account), isNew: !existing, user: await describeUser(services, account.id)};
};

export const confirmCode = async (services: Services, email: string, typed: string): Promise<SignedIn> => {
  const outcome = await inTransaction(services, tx => spendCode(tx, email, typed));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
