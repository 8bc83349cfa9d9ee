import {parseBadgeCode} from '@badge/contract';
import {Asset} from 'expo-asset';
import {prepareZXingModule, purgeZXingModule, readBarcodes, type ReaderOptions} from 'zxing-wasm/reader';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the library fetches its decoder from a CDN. */
const overrides = {locateFile: (): string => Asset.fromModule(decoderFile as unknown as number).uri};

/** A badge is never light on dark, and looking for that doubles the cost of an empty frame. */
const OPTIONS: ReaderOptions = {formats: ['QRCodeModel2'], tryInvert: false, tryRotate: false, maxNumberOfSymbols: 2, textMode: 'Plain'};
const LONGEST_SIDE = 720;
/** After a read, the thread is left to the request and the verdict. Nobody swaps phones this fast. */
const REST_MS = 200;

export const loadDecoder = (): Promise<unknown> =>
  prepareZXingModule({overrides, fireImmediately: true}).catch((error: unknown) => {
    // It would remember the failure.
    purgeZXingModule();
    throw error;
  });

/** Decodes the middle square of each new frame, until the signal. Of two codes in view, a badge is the one reported. */
export const watchForCodes = async (video: HTMLVideoElement, onRead: (text: string) => void, signal: AbortSignal): Promise<void> => {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', {willReadFrequently: true}) as CanvasRenderingContext2D;
  for (;;) {
    await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    if (signal.aborted) return;
    const {videoWidth: width, videoHeight: height} = video;
    const square = Math.min(width, height);
    const side = Math.min(square, LONGEST_SIDE);
    if (canvas.height !== side) canvas.width = canvas.height = side;
    pen.drawImage(video, (width - square) / 2, (height - square) / 2, square, square, 0, 0, side, side);
    const texts = (await readBarcodes(pen.getImageData(0, 0, side, side), OPTIONS)).map(({text}) => text);
    const text = texts.find(parseBadgeCode) ?? texts[0];
    if (text === undefined || signal.aborted) continue;
    onRead(text);
    await new Promise(resolve => setTimeout(resolve, REST_MS));
  }
};
