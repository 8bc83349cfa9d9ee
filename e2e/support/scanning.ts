import {badgeApi, type ScanResult, scanApi} from '@badge/contract';
import {expect, type Page} from '@playwright/test';
import QRCode from 'qrcode';
import type {Account} from './api';
import {fakeCamera} from './camera';

export interface SeenVerdict {
  kind: string;
  text: string;
  portrait?: string;
  colour: string;
}

declare global {
  var witness: {verdicts: SeenVerdict[]; sounds: number[]; vibrations: unknown[]};
}

/** A verdict leaves the screen within seconds, so the page notes each one, and a slow machine misses none. */
function installWitness() {
  const witness = (globalThis.witness = {verdicts: [], sounds: [], vibrations: []} as typeof globalThis.witness);
  const places = new Map<Element, number>();
  new MutationObserver(() => {
    const view = document.querySelector<HTMLElement>('[data-testid^=verdict-]');
    if (!view) return;
    if (!places.has(view)) places.set(view, places.size);
    witness.verdicts[places.get(view) as number] = {
      kind: (view.dataset.testid as string).replace('verdict-', ''),
      text: view.textContent,
      portrait: view.querySelector('img')?.src,
      colour: getComputedStyle(view).backgroundColor,
    };
  }).observe(document, {childList: true, subtree: true});

  navigator.vibrate = pattern => Boolean(witness.vibrations.push(pattern));
  AudioBufferSourceNode.prototype.start = function () {
    witness.sounds.push(this.buffer?.duration ?? 0);
  };
}

export const qrOf = (text: string) => QRCode.toBuffer(text, {errorCorrectionLevel: 'M', scale: 8, margin: 12});

export const codesOf = async (holder: Account) => (await holder.call(badgeApi.windows)).windows.map(({code}) => code);

/** The pixels of the holder's screen, once it shows a code. */
export async function screenOf(holder: Page) {
  await expect(holder.getByTestId('badge-qr')).toBeVisible();
  return holder.screenshot();
}

/** The server's record of a shift, oldest first. */
export const eventsOf = async (operator: Account): Promise<ScanResult[]> =>
  (await operator.call(scanApi.shift, {query: {limit: 100}})).items.map(({result}) => result).reverse();

/** Gives a page a camera, and notes what its guard sees, hears and sends. Call it before the page opens. */
export async function watchScanner(page: Page, options?: Parameters<typeof fakeCamera>[1]) {
  const camera = await fakeCamera(page, options);
  await page.addInitScript(installWitness);
  const requests: {code: string; scanId: string}[] = [];
  page.on('request', request => request.url().endsWith('/scan') && requests.push(request.postDataJSON()));

  const noted = () => page.evaluate(() => globalThis.witness);
  let taken = 0;
  const nextVerdict = async () => {
    await page.waitForFunction(count => globalThis.witness.verdicts.length > count, taken, {timeout: 30_000});
    return page.evaluate(index => globalThis.witness.verdicts[index], taken++);
  };
  const scan = async (picture: Uint8Array) => {
    await camera.show(picture);
    return nextVerdict();
  };
  const verdictGone = () => expect(page.locator('[data-testid^=verdict-]')).toHaveCount(0);
  return {camera, requests, noted, nextVerdict, scan, verdictGone};
}
