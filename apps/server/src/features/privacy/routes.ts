import {PRIVACY_NOTICE_VERSION, privacyApi} from '@badge/contract';
import {eq} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {spendRate, type RateLimit} from '../../database/rateLimit';
import {institutions} from '../../database/schema';
import type {Routes} from '../../http/router';
import {campusDate} from '../../time/campus';
import {HOUR} from '../../time/durations';
import {listAudit} from '../audit/list';
import {deleteAccount, withdrawConsent} from './erasure';
import {exportHolder} from './export';

/** An export decrypts every picture of its holder. */
const EXPORT_LIMIT: RateLimit = {most: 20, periodMs: HOUR, code: 'too_many_requests', message: 'Too many exports. Try again within the hour.'};

export const privacyRoutes: Routes = (router, services) => {
  const {db, clock} = services;

  router.answer(privacyApi.notice, async ({caller}) => {
    const {name, controller, contact, cndpReference} = onlyRow(await db.select().from(institutions).where(eq(institutions.id, caller.institutionId)));
    return {version: PRIVACY_NOTICE_VERSION, controller: controller ?? name, contact, cndpReference};
  });

  router.answer(privacyApi.withdrawConsent, ({caller}) => withdrawConsent(services, caller.id));

  router.answer(privacyApi.exportData, async ({caller, reply}) => {
    await spendRate(db, clock.now(), `export ${caller.id}`, EXPORT_LIMIT);
    const held = await exportHolder(services, caller.id);
    reply.type('application/json; charset=utf-8').header('content-disposition', `attachment; filename="badge-data-${campusDate(clock.now())}.json"`);
    return held;
  });

  router.answer(privacyApi.deleteAccount, ({caller}) => deleteAccount(services, caller.id));

  router.answer(privacyApi.audit, ({caller, query}) => listAudit(services, caller.institutionId, query));
};
