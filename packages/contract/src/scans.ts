import * as z from 'zod';
import {HOLDER_ROLES} from './accounts';
import {BLOCKED_STANDINGS, STANDINGS, thumbnailSchema} from './badges';
import {endpoint} from './endpoint';
import {instant, pageOf, pageQuery} from './fields';

export const SCAN_RESULTS = ['valid', 'expired_code', 'suspended', 'unknown', 'bad_signature'] as const;
export type ScanResult = (typeof SCAN_RESULTS)[number];

/** The most that a QR code holds. */
export const MAX_SCANNED_CHARS = 7089;

export const verdictSchema = z.object({
  result: z.enum(SCAN_RESULTS),
  admit: z.boolean().describe('Open the gate on this alone.'),
  detail: z.enum(BLOCKED_STANDINGS).optional().describe('Given with `suspended`.'),
  holder: z
    .object({name: z.string(), role: z.enum(HOLDER_ROLES), status: z.enum(STANDINGS), portrait: thumbnailSchema.nullable()})
    .optional()
    .describe('Given to an operator with `valid` and `suspended`, and never to a gate.'),
  previous: z
    .object({scannedAt: instant, secondsAgo: z.number(), place: z.string().describe("The gate's name, or the institution's for a guard.")})
    .optional()
    .describe('The last valid scan of this badge, if it was within 2 minutes.'),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const shiftScanSchema = z.object({
  id: z.string(),
  result: z.enum(SCAN_RESULTS),
  detail: z.enum(BLOCKED_STANDINGS).optional(),
  name: z.string().optional(),
  scannedAt: instant,
  localScannedAt: z.string().describe('Campus time, such as 2027-01-06T09:00.'),
});
export type ShiftScan = z.infer<typeof shiftScanSchema>;

export const scanApi = {
  scan: endpoint({
    method: 'POST',
    path: '/scan',
    summary: 'Verify and record a scanned code. Refusals: 409 scan_id_reused, 503 busy',
    access: ['operator', 'gate'],
    body: z.object({
      code: z.string().max(MAX_SCANNED_CHARS),
      scanId: z.guid().toLowerCase().optional().describe('A UUID made by the scanner, so that a retry gets the first answer.'),
    }),
    reply: verdictSchema,
  }),
  shift: endpoint({
    method: 'GET',
    path: '/scans',
    summary: "This shift's scans, newest first",
    access: ['operator'],
    query: pageQuery,
    reply: pageOf(shiftScanSchema).extend({total: z.number(), admitted: z.number()}),
  }),
};
