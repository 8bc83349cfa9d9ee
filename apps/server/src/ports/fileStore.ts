/** Holds sealed bytes under random keys. */
export interface FileStore {
  /** All of the file or none of it, and on disk before it resolves. */
  write(key: string, content: Buffer): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  /** Succeeds when the file is already gone. */
  remove(key: string): Promise<void>;
}
