import type {CardReader, CardReading} from '../../../ports/cardReader';
import {loadLineReader} from './lineReader';
import {readingsOf} from './readings';
import {reconcile} from './reconcile';
import type {Side} from './side';
import {loadTextFinder} from './textFinder';
import {TRUST} from './trust';

const showsNoCard = (readings: Side[]): boolean =>
  !readings.some(({numbers, birthDate, idExpiry, zone}) => numbers[0] ?? birthDate ?? idExpiry ?? zone);

export async function loadCardReader(): Promise<CardReader> {
  const finder = await loadTextFinder();
  const readLine = await loadLineReader();

  return {
    /** Reads both photos again and again, until the fields can be trusted or there is no other way to look. */
    async read({front, back}) {
      const backReadings = readingsOf(back, finder, readLine);
      const fronts: Side[] = [];
      const backs: Side[] = [];
      let reading: CardReading | undefined;
      for await (const frontSide of readingsOf(front, finder, readLine)) {
        const {value: backSide} = await backReadings.next();
        if (!backSide) break;
        fronts.push(frontSide);
        backs.push(backSide);
        reading = reconcile(fronts, backs, new Date().getFullYear());
        if (reading ? reading.confidence >= TRUST.reread : showsNoCard([...fronts, ...backs])) break;
      }
      return reading;
    },
  };
}
