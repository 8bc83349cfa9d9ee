import * as z from 'zod';

export const instant = z.iso.datetime();
export const calendarDate = z.iso.date();
/** Wall-clock time on campus, such as `2027-01-06T09:00`. */
export const campusTime = z.iso.datetime({local: true, precision: -1}).length(16);

export const idParams = z.object({id: z.uuid()});
export const userParams = z.object({userId: z.uuid()});

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const isStorable = (text: string): boolean => !/[\0\p{Cs}]/u.test(text);

export const optionalText = (maxLength: number): z.ZodString => z.string().trim().max(maxLength).refine(isStorable, 'must be plain text');
export const typedText = (maxLength: number): z.ZodString => optionalText(maxLength).min(1);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Reads digits as people type or paste them: Arabic-Indic or Persian digits become 0–9, and everything else is dropped. */
export const digitsOf = (typed: string): string =>
  typed.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16)).replace(/\D/g, '');

export const PAGE_SIZE = 30;
export const pageQuery = z.object({
  cursor: optionalText(400).optional().describe('The `next` of the page before.'),
  limit: z.coerce.number<number>().int().min(1).max(100).default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
export const pageOf = <Item extends z.ZodType>(item: Item): z.ZodObject<{items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString>}> =>
  z.object({items: z.array(item), next: z.string().nullable()});
