import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Command, InvalidArgumentError, Option} from 'commander';
import {makeSpecimen} from '../specimens';
import {CARD_MODELS, type CardModel} from '../specimens/artwork';

interface SpecimenFlags {
  portrait?: string;
  expired?: boolean;
  model: CardModel;
  seed: number;
}

const PAST_EXPIRY = '2024-03-15';

function parseSeed(typed: string): number {
  if (!/^\d{1,9}$/.test(typed)) throw new InvalidArgumentError('It must be a whole number of at most 9 digits.');
  return Number(typed);
}

export const specimenCommand: Command = new Command('specimen')
  .description('Draw an invented card, marked SPECIMEN, to try verification without a real CNIE')
  .argument('<dir>', 'where front.jpg and back.jpg are written; existing ones are never replaced')
  .option('--portrait <file>', 'a picture of your face, so that your selfie matches the card (default: a drawing)')
  .option('--expired', 'give it an expiry date that has passed')
  .addOption(new Option('--model <year>', 'the CNIE layout to follow').choices(CARD_MODELS).default('2020'))
  .option('--seed <number>', 'another number gives another person', parseSeed, 1)
  .action(async (dir: string, {portrait, expired, model, seed}: SpecimenFlags) => {
    const specimen = await makeSpecimen({
      seed,
      model,
      fields: expired ? {idExpiry: PAST_EXPIRY} : {},
      portrait: portrait === undefined ? undefined : await readFile(portrait),
    });
    await mkdir(dir, {recursive: true});
    // These are also the names of a volunteer's real photos in a folder for `evaluate`.
    for (const side of ['front', 'back'] as const) await writeFile(join(dir, `${side}.jpg`), specimen[side], {flag: 'wx'});
    console.error(`Wrote front.jpg and back.jpg in ${dir}`);
    console.log(JSON.stringify(specimen.fields));
  });
