import {endpoint} from '@badge/contract';
import {sql} from 'drizzle-orm';
import * as z from 'zod';
import type {Routes} from '../http/router';

const healthEndpoint = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether this process can reach its database; 503 if not',
  access: 'public',
  reply: z.object({status: z.literal('ok')}),
});

export const healthRoutes: Routes = (router, {db}) =>
  router.answer(healthEndpoint, async () => {
    await db.execute(sql`select 1`);
    return {status: 'ok' as const};
  });
