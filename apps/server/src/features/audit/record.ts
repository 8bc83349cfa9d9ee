import type {AuditAction} from '@badge/contract';
import {auditLog} from '../../database/schema';
import type {Caller} from '../../http/caller';
import type {Services} from '../../ports/services';

export const recordAudit = async ({db, clock}: Services, reviewer: Caller, action: AuditAction, holderId: string): Promise<void> =>
  void (await db.insert(auditLog).values({institutionId: reviewer.institutionId, reviewerId: reviewer.id, holderId, action, at: clock.now()}));
