import {PROMPTS, type Finding, type HolderRole, type Page, type PageQuery, type ReviewCase} from '@badge/contract';
import {and, eq, gt, inArray} from 'drizzle-orm';
import {z} from 'zod';
import {readCursor, toPage} from '../../database/paging';
import {cases, documents, users} from '../../database/schema';
import type {Services} from '../../ports/services';
import {campusDate, toCampusTime} from '../../time/campus';
import type {Account} from '../auth/accounts';
import type {Case} from '../verification/cases';
import {isExpired} from '../verification/decision';
import {idNumberDoubts} from '../verification/idNumbers';
import {membershipOf} from '../verification/membership';
import {fullName} from '../verification/names';

/** The card's front and back, then the frames in a fixed order. */
const SHOWN_ORDER = ['cnie_front', 'cnie_back', ...PROMPTS];

/** What the records say is looked up afresh: the same number may have been approved since the submission. */
const reasonsOf = async (services: Services, {findings, idHash, fields, requestCause}: Case, holder: Account): Promise<Finding[]> => {
  const reasons = new Set([...findings, ...(idHash ? await idNumberDoubts(services, holder.id, idHash) : [])]);
  if (fields && isExpired(fields.idExpiry, campusDate(services.clock.now()))) reasons.add('id_expired');
  if (!(await membershipOf(services, holder)).confirmed) reasons.add('membership_unconfirmed');
  if (requestCause) reasons.add('person_requested');
  return [...reasons];
};

const describeCase = async (services: Services, open: Case, holder: Account): Promise<ReviewCase> => {
  const {id, kind, prompt} = documents;
  const held = await services.db.select({id, kind, prompt}).from(documents).where(inArray(id, open.evidence));
  return {
    caseId: open.id,
    userId: holder.id,
    email: holder.email,
    role: holder.role as HolderRole,
    submittedAt: open.submittedAt.toISOString(),
    localSubmittedAt: toCampusTime(open.submittedAt),
    reasons: await reasonsOf(services, open, holder),
    fields: open.fields,
    namesAsRead: open.card && fullName(open.card.fields),
    ocrConfidence: open.card?.confidence ?? null,
    livenessScore: open.livenessScore,
    request: open.requestCause && {cause: open.requestCause, note: open.requestNote},
    documents: SHOWN_ORDER.flatMap(place => held.filter(shown => (shown.prompt ?? shown.kind) === place)),
  };
};

export const listCases = async (services: Services, institutionId: string, {cursor, limit}: PageQuery): Promise<Page<ReviewCase>> => {
  const rows = await services.db
    .select({open: cases, holder: users})
    .from(cases)
    .innerJoin(users, eq(users.id, cases.userId))
    .where(and(eq(cases.institutionId, institutionId), eq(cases.state, 'manual_review'), gt(cases.id, readCursor(z.int(), cursor) ?? 0)))
    .orderBy(cases.id)
    .limit(limit + 1);
  const page = toPage(rows, limit, ({open}) => open.id);
  const items: ReviewCase[] = [];
  // One at a time, so that a page takes one connection of the pool.
  for (const {open, holder} of page.items) items.push(await describeCase(services, open, holder));
  return {...page, items};
};
