import {customType, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {ownerId} from './accounts';

/** Sorted by code point whatever the database's locale, so that all terms with one prefix lie together in an index. */
const plainlySorted = customType<{data: string}>({dataType: () => 'text collate "C"'});

/** One row for each word that finds a holder. A search walks one stretch of the index, and stops when its page is full. */
export const searchTerms = pgTable(
  'search_terms',
  {
    institutionId: uuid().notNull(),
    term: plainlySorted().notNull(),
    userId: ownerId(),
    /** The holder's term before this one. When both match, this row is a repeat. */
    previous: text().notNull(),
    /** All of the holder's terms, each after a space, to test a query's other words without a join. */
    allTerms: text().notNull(),
  },
  table => [
    // Every column is in it, so that a walk reads nothing else.
    index('search_terms_walk_index').on(table.institutionId, table.term, table.userId, table.previous, table.allTerms),
    index().on(table.userId),
  ],
);
