import type {HttpClient} from './client';

/** Follows `next` to the end. `path` has a query already. */
export const readAllPages = async (client: HttpClient, path: string, cursor = '') => {
  const {items, next} = (await client.get(`${path}&cursor=${cursor}`)).body;
  return next ? [...items, ...(await readAllPages(client, path, next))] : items;
};
