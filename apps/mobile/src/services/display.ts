import {getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Platform} from 'react-native';
import {newId} from './crypto';

// Each of these returns the function that undoes it. A phone that refuses is no reason to stop the screen.
const carryOn = (): void => undefined;

export const holdAwake = (): (() => void) => {
  const tag = newId();
  const held = activateKeepAwakeAsync(tag);
  held.catch(carryOn);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(carryOn);
};

// One step at a time, or a quick return to the screen would take full brightness for the user's own level.
let steps = Promise.resolve();
const inTurn = (step: () => Promise<void>): void => void (steps = steps.then(step).catch(carryOn));

export const holdFullBrightness = (): (() => void) => {
  let usersLevel: number | undefined;
  inTurn(async () => {
    usersLevel = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  // Android overrides the level for our window alone; iOS changes it for the whole phone.
  return () =>
    inTurn(async () => {
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (usersLevel !== undefined) await setBrightnessAsync(usersLevel);
    });
};
