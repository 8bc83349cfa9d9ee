import type {Logger} from 'pino';
import type {Keyring} from '../crypto/keyring';
import type {Db, ScanSql} from '../database/database';
import type {CardReader} from './cardReader';
import type {Clock} from './clock';
import type {FaceAnalyser} from './faceAnalyser';
import type {FileStore} from './fileStore';
import type {Mailer} from './mailer';

/** Writes a JPEG of ordinary size again: upright, in sRGB and without metadata. Undefined when the file is damaged. */
export type Reencode = (file: Buffer) => Promise<Buffer | undefined>;

/** All that the features depend on. `demo`, `stand-in` and `serve` differ only in what they put here. */
export interface Services {
  db: Db;
  scanSql: ScanSql;
  keys: Keyring;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  files: FileStore;
  cardReader: CardReader;
  faces: FaceAnalyser;
  reencode: Reencode;
  newEmailCode(): string;
}

/** Enough for what only reads and writes rows, which commands also do, without a server. */
export type Writer = Pick<Services, 'db' | 'clock'>;

/** Runs `work` with the same services, whose `db` is one transaction. */
export const inTransaction = <S extends Pick<Services, 'db'>, T>(services: S, work: (services: S) => Promise<T>): Promise<T> =>
  services.db.transaction(db => work({...services, db}));
