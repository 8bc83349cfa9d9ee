import type {CardFields} from '@badge/contract';

export interface CardReading {
  fields: CardFields;
  /** From 0 to 1: how well the front, the back and the machine-readable zone agree. */
  confidence: number;
  /** Every spelling of the names that the card gave. A holder's correction must match one of them. */
  nameReadings: {surnames: string[]; givenNames: string[]};
}

export interface CardPhotos {
  front: Buffer;
  back: Buffer;
}

export interface CardReader {
  /** Undefined when the five fields cannot be found. `holderId` only lets the stand-in give each account its own number. */
  read(photos: CardPhotos, holderId: string): Promise<CardReading | undefined>;
}
