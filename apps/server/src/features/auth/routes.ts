import {accountApi} from '@badge/contract';
import {and, eq} from 'drizzle-orm';
import {institutions, users} from '../../database/schema';
import {Refusal} from '../../errors/refusal';
import type {Routes} from '../../http/router';
import {inTransaction} from '../../ports/services';
import {describeUser} from './accounts';
import {sendCode, spendNetworkRate} from './codes';
import {confirmCode} from './confirmCode';
import {endSession} from './sessions';

export const authRoutes: Routes = (router, services) => {
  const {db} = services;
  const isActive = eq(institutions.active, true);

  router.answer(accountApi.institutions, () => db.select().from(institutions).where(isActive).orderBy(institutions.name));

  router.answer(accountApi.register, async ({body, request}) => {
    await spendNetworkRate(services, request.ip);
    if ((await db.$count(institutions, and(eq(institutions.id, body.institutionId), isActive))) === 0) {
      throw new Refusal(422, 'unknown_institution', 'institutionId is not one of GET /institutions.');
    }
    await sendCode(services, body);
  });

  router.answer(accountApi.signIn, async ({body, request}) => {
    await spendNetworkRate(services, request.ip);
    await sendCode(services, body);
  });

  router.answer(accountApi.confirmCode, async ({body, request}) => {
    await spendNetworkRate(services, request.ip);
    return confirmCode(services, body.email, body.code);
  });

  router.answer(accountApi.signOut, ({caller}) => inTransaction(services, tx => endSession(tx, caller)));

  router.answer(accountApi.me, ({caller}) => describeUser(services, caller.id));

  router.answer(accountApi.updateMe, async ({caller, body}) => {
    if (Object.keys(body).length > 0) await db.update(users).set(body).where(eq(users.id, caller.id));
    return describeUser(services, caller.id);
  });
};
