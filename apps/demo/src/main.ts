import type {demoCastEndpoint, ErrorReply, Holder, Reply} from '@badge/contract';
import QRCode from 'qrcode';
import {replaceCamera} from './lens';
import {openPhone, pictureOfBadge, unlockPhone} from './phone';
import {DEMO_PIN} from './signedInStorage';

const element = <E extends HTMLElement>(selector: string): E => document.querySelector(selector) as E;

const callServer = async (method: string, path: string, token = '', body?: object): Promise<Response> => {
  const headers = {authorization: `Bearer ${token}`, 'content-type': 'application/json'};
  const response = await fetch(path, {method, headers, body: body && JSON.stringify(body)});
  if (!response.ok) throw new Error(((await response.json()) as ErrorReply).message);
  return response;
};

const showingProblems = (action: () => Promise<unknown>) => (): void => {
  element('#problem').textContent = '';
  action().catch((error: Error) => (element('#problem').textContent = error.message));
};

const start = async (): Promise<void> => {
  element('#pin').textContent = DEMO_PIN;
  const cast: Reply<typeof demoCastEndpoint> = await (await callServer('POST', '/demo/cast')).json();
  const [student, operator] = await Promise.all([openPhone(element('#student'), cast.student), openPhone(element('#operator'), cast.operator)]);
  const showToGuard = replaceCamera(operator);
  await Promise.all([unlockPhone(student), unlockPhone(operator)]);

  element('#live').onclick = showingProblems(async () => showToGuard(await pictureOfBadge(student)));
  element('#screenshot').onclick = showingProblems(async () => showToGuard(await QRCode.toCanvas(cast.oldCode, {scale: 8})));
  element('#poster').onclick = showingProblems(async () => showToGuard(await QRCode.toCanvas('Concert on Friday, main hall', {scale: 8})));

  const holderPath = `/review/holders/${cast.student.user.id}`;
  const holder: Holder = await (await callServer('GET', holderPath, cast.reviewer.token)).json();
  const suspended = element<HTMLInputElement>('#suspended');
  suspended.checked = holder.status === 'suspended';
  suspended.onchange = showingProblems(() =>
    callServer('POST', `${holderPath}/${suspended.checked ? 'suspend' : 'reinstate'}`, cast.reviewer.token, {reason: 'A demonstration'}),
  );
  element<HTMLFieldSetElement>('fieldset').disabled = false;
};

showingProblems(start)();
