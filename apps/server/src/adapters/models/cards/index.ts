import type {CardReader, CardReading} from '../../../ports/cardReader';
import {loadLineFinder} from './lineFinder';
import {loadLineReader} from './lineReader';
import {reconcile} from './reconcile';
import {parseSide, type Side} from './side';
import {TRUST} from './trust';

export async function loadCardReader(): Promise<CardReader> {
  const readLine = await loadLineReader();
  const findLines = await loadLineFinder(readLine);

  return {
    async read({front, back}) {
      const photos = [await findLines(front), await findLines(back)];
      const sides: [Side[], Side[]] = [[], []];
      let reading: CardReading | undefined;
      for (const view of ['plain', 'inked'] as const) {
        for (const [at, pictures] of photos.entries()) {
          const lines = [];
          for (const {picture, ...place} of pictures) lines.push({...place, ...(await readLine(picture, view))});
          sides[at]?.push(parseSide(lines));
        }
        reading = reconcile(...sides, new Date().getFullYear());
        if (reading?.confidence === TRUST.confirmed) break;
      }
      return reading;
    },
  };
}
