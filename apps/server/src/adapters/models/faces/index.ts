import type {FaceAnalyser} from '../../../ports/faceAnalyser';
import {createCoach} from './coach';
import {judgeSelfie} from './judge';
import {openNetworks} from './networks/network';
import {checkPortrait} from './portrait';

export const loadFaceAnalyser = async (): Promise<FaceAnalyser> => {
  const networks = await openNetworks();
  return {
    checkFrame: createCoach(networks),
    judgeSelfie: selfie => judgeSelfie(networks, selfie),
    checkPortrait: portrait => checkPortrait(networks, portrait),
  };
};
