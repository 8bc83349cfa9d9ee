const CACHE = 'file:///cache';

/** Each file's text or size, by its uri. */
export const disk = new Map<string, string | number>();

export class File {
  readonly uri: string;
  constructor(...parts: (string | {uri: string})[]) {
    this.uri = parts.map(part => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri);
  }
  create = () => disk.set(this.uri, '');
  write = (text: string) => disk.set(this.uri, text);
  /** A folder goes with all that it holds. */
  delete = () => [...disk.keys()].filter(uri => `${uri}/`.startsWith(`${this.uri}/`)).forEach(uri => disk.delete(uri));
}

export const Paths = {cache: {uri: CACHE, list: () => [...disk.keys()].map(uri => new File(CACHE, uri.slice(CACHE.length + 1).split('/')[0]))}};
