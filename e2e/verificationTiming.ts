/** The measurement behind bench/selfie.ts. It is no test, but drives the screens with the tests' own tools. */
import {chromium, type Page} from '@playwright/test';
import {makeSpecimen} from '../apps/server/src/specimens';
import {apiOf, fakeCamera, openAs, startServer, t} from './support';
import {londonPoses, verificationScreens, withCardRead} from './verificationScreens';
import playwrightConfig from '../playwright.config';
import {FACE_DATA, halfOfLondon, pictureOf} from '../bench/faces/data';
import {median, printTable} from '../bench/support/report';

const PEOPLE = 5;
const KILOBIT = 1000 / 8;
const NETWORKS = {
  Loopback: {latency: 0, uploadThroughput: -1},
  '150 ms, 750 kbit/s up': {latency: 150, uploadThroughput: 750 * KILOBIT},
};

interface Moment {
  what: string;
  at: number;
}

declare global {
  var moments: Moment[];
}

/** Runs in the page, and notes each tap, each capture and all that is announced. It is text, since tsx adds helpers to functions. */
const NOTE_MOMENTS = `
  globalThis.moments = [];
  const note = what => moments.push({what, at: performance.now()});
  addEventListener('pointerup', () => note('tap'), true);
  const {toBlob} = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toBlob = function (...given) { note('capture'); toBlob.apply(this, given); };
  const region = document.querySelector('#announcements');
  new MutationObserver(() => region.textContent && note(region.textContent)).observe(region, {childList: true});`;

const takeMoments = (page: Page): Promise<Moment[]> => page.evaluate(() => globalThis.moments.splice(0));

const [server, browser] = await Promise.all([startServer('demo'), chromium.launch(playwrightConfig.use?.launchOptions)]);
const blink = pictureOf('webcam-stills', 'clm_13-0426_centre_closed.jpg');

const trial = async (person: string, seed: number, network: (typeof NETWORKS)[keyof typeof NETWORKS]) => {
  const page = await browser.newPage({baseURL: server.url, locale: 'fr-FR', viewport: {width: 390, height: 844}});
  const [camera, screens] = [await fakeCamera(page), verificationScreens(page)];
  await openAs(page, await withCardRead(await apiOf(server).register(), await makeSpecimen({seed})));
  await screens.open();
  await screens.confirmFields();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {offline: false, downloadThroughput: -1, ...network});
  await page.evaluate(NOTE_MOMENTS);
  const poses = {...(await londonPoses(FACE_DATA, person)), blink};

  // A turned head misses the straight frame five times, which ends that challenge.
  await camera.show(poses.turn_left);
  await screens.press('selfie_start');
  await screens.expectStep('selfie_unseen');
  const missed = await takeMoments(page);

  await camera.show(poses.look_straight);
  await screens.press('retry');
  await screens.answerPrompts(camera.show, poses);
  const honest = await takeMoments(page);
  await page.close();

  const seen = honest.filter(({what}) => what === t('selfie_seen'));
  return {
    whole: (seen[3]?.at ?? Infinity) - (honest[0]?.at ?? NaN),
    captures: honest.filter(({what}) => what === 'capture').length,
    hints: missed.flatMap(({what, at}, index) => (what === 'capture' ? (missed[index + 1]?.at ?? Infinity) - at : [])),
  };
};

try {
  const rows = [];
  let seed = 500;
  for (const [name, network] of Object.entries(NETWORKS)) {
    const trials = [];
    for (const {id} of halfOfLondon('held out').slice(0, PEOPLE)) trials.push(await trial(id, seed++, network));
    const [seconds, hints] = [trials.map(({whole}) => whole / 1000), trials.flatMap(trial => trial.hints)];
    rows.push([
      name,
      `${trials.filter(({captures}) => captures === 4).length} of ${trials.length}`,
      `${median(seconds).toFixed(1)}, ${Math.max(...seconds).toFixed(1)}`,
      `${Math.round(median(hints))}, ${Math.round(Math.max(...hints))} (${hints.length})`,
    ]);
  }
  printTable(['Network', 'Selfies with no miss', 'Tap to last tone, s: median, worst', 'Capture to hint, ms: median, worst (misses)'], rows);
} finally {
  await Promise.all([browser.close(), server.stop()]);
}
