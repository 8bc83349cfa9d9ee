import * as z from 'zod';
import {endpoint} from './endpoint';
import {idParams, instant, typedText} from './fields';

export const UPLOAD_KINDS = ['cnie_front', 'cnie_back', 'portrait', 'diploma_page'] as const;
export const DOCUMENT_KINDS = [...UPLOAD_KINDS, 'selfie_frame'] as const;
/** What a verification rests on, and what is purged after it. */
export const EVIDENCE_KINDS = ['cnie_front', 'cnie_back', 'selfie_frame'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_DIPLOMA_PAGES = 3;

/** `unchecked` waits for a verified face to compare with, `waiting` for a reviewer; only `accepted` is on the badge. */
export const PORTRAIT_STATES = ['unchecked', 'waiting', 'accepted'] as const;
export type PortraitState = (typeof PORTRAIT_STATES)[number];

export const documentSchema = z.object({
  id: z.uuid(),
  kind: z.enum(DOCUMENT_KINDS),
  uploadedAt: instant,
  portraitState: z.enum(PORTRAIT_STATES).optional(),
});
export type HolderDocument = z.infer<typeof documentSchema>;

export const documentApi = {
  upload: endpoint({
    method: 'POST',
    path: '/documents',
    summary:
      'Store a JPEG of at most 2 MB. Refusals: 409 consent_required, too_many_pages or upload_id_reused; 413 file_too_large or too_many_pixels; 422 not_jpeg, broken_picture, no_face or many_faces; 429 daily_limit; 503 busy',
    access: ['holder'],
    form: z.object({
      kind: z.enum(UPLOAD_KINDS),
      uploadId: typedText(100).optional().describe('Made by the sender, so that a retry stores nothing twice.'),
      replaces: z.uuid().optional().describe('The diploma page that this one replaces.'),
    }),
    status: 201,
    reply: documentSchema,
  }),
  portraitFromSelfie: endpoint({
    method: 'POST',
    path: '/documents/portrait-from-selfie',
    summary: 'Make the verified selfie the portrait. 409 no_selfie when none is held',
    access: ['holder'],
    status: 201,
    reply: documentSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/documents',
    summary: "The holder's documents, oldest first",
    access: ['holder'],
    reply: z.object({items: z.array(documentSchema)}),
  }),
  picture: endpoint({
    method: 'GET',
    path: '/documents/:id',
    summary: "A document's JPEG, for its holder or a reviewer of the institution",
    access: ['holder', 'reviewer'],
    params: idParams,
    reply: 'jpeg',
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete a portrait or a diploma page. 409 evidence_held for what a verification rests on',
    access: ['holder'],
    params: idParams,
    status: 204,
  }),
};
