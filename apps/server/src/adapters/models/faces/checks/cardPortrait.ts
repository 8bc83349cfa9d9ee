import {apart, detect} from '../networks/detect';
import {type Template, templateOf} from '../networks/identify';
import {type Face, isFace, locate} from '../networks/locate';
import type {Networks} from '../networks/network';
import type {Picture} from '../vision/picture';
import {compareFaces} from './samePerson';

/** The whole photo, then its middle for a card held far away, then with a margin for a portrait that fills it. */
const ZOOMS = [1, 0.6, 2];
/** A printed portrait is faint, so the detector is asked for little. */
const MIN_SCORE = 0.3;

/** Not lettering or a pattern that happens to look like a face. */
const isClear = ({box, disagreement}: Face): boolean => box.score >= 0.7 && disagreement <= 0.015;

/** The clear faces in the photo, largest first, whichever way up it is; failing that, the likeliest one. */
const findPortraits = async (networks: Networks, picture: Picture): Promise<Face[]> => {
  for (const zoomOut of ZOOMS) {
    const faces: Face[] = [];
    for (const quarterTurns of [0, 1, 2, 3]) {
      for (const box of await detect(networks, picture, {zoomOut, quarterTurns, minScore: MIN_SCORE}))
        faces.push(await locate(networks, picture, box));
    }
    const likeliest = faces.filter(isFace).sort((a, b) => b.box.score - a.box.score);
    const clear = apart(likeliest.filter(isClear), ({box}) => box).sort((a, b) => b.size - a.size);
    if (likeliest.length > 0) return clear.length > 0 ? clear : likeliest.slice(0, 1);
  }
  return [];
};

/**
 * The card's portrait, if there is no doubt which it is. A card may repeat it in small,
 * but a different face in the photo may be an impostor's own, held beside a borrowed card.
 */
export const cardTemplate = async (networks: Networks, cardFront: Picture): Promise<Template | undefined> => {
  const [portrait, ...others] = await Promise.all((await findPortraits(networks, cardFront)).map(face => templateOf(networks, face)));
  return portrait && others.every(other => compareFaces(portrait, other) === 'match') ? portrait : undefined;
};
