import type {DemoSession} from '@badge/contract';
import {DEMO_PIN, signedInStorage} from './signedInStorage';

export type Phone = Window & typeof globalThis;

const appearing = async (phone: Phone, selector: string): Promise<Element> => {
  for (;;) {
    const element = phone.document.querySelector(selector);
    if (element) return element;
    await new Promise(resolve => setTimeout(resolve, 50));
  }
};

/** Opens the app in a frame, signed in and still locked. */
export const openPhone = async (frame: HTMLIFrameElement, session: DemoSession): Promise<Phone> => {
  const profile = `demo-${frame.id}`;
  // The last visit's codes ended with its session.
  for (const key of Object.keys(localStorage)) if (key.startsWith(`badge/${profile}/`)) localStorage.removeItem(key);
  for (const [key, value] of await signedInStorage(profile, session)) localStorage.setItem(key, value);
  frame.src = `/?profile=${profile}`;
  await new Promise(resolve => frame.addEventListener('load', resolve, {once: true}));
  return frame.contentWindow as Phone;
};

export const unlockPhone = async (phone: Phone): Promise<void> => {
  const input = await appearing(phone, 'input[type=password]');
  // React overlooks a value that is set through the element's own property.
  Reflect.set(phone.HTMLInputElement.prototype, 'value', DEMO_PIN, input);
  input.dispatchEvent(new phone.Event('input', {bubbles: true}));
};

/** The QR code that is on the holder's screen at this moment. */
export const pictureOfBadge = async (phone: Phone): Promise<HTMLImageElement> => {
  const svg = phone.document.querySelector('[data-testid=badge-qr] svg');
  if (!svg) throw new Error('The student’s phone shows no QR code. Unlock it and go to its first tab.');
  const picture = Object.assign(new Image(), {src: `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`});
  await picture.decode();
  return picture;
};
