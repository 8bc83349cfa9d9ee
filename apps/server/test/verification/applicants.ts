import sharp from 'sharp';
import {afterAll, afterEach, beforeAll, vi} from 'vitest';
import type {StandInControls} from '../../src/adapters/standIn/controls';
import {standInCardReader, standInFaceAnalyser} from '../../src/adapters/standIn/models';
import {startTestServer, type TestServer} from '../support/server';

export const plainPicture = (width = 64, height = 64, background = 'teal') => sharp({create: {width, height, channels: 3, background}});
export const PHOTO = await plainPicture().jpeg().toBuffer();
export const NAMES = {surname: 'EL FICTIFI', givenNames: 'SALMA'};

export const refusal = (status: number, error: string) => ({status, body: {error}});
export const eventually = <T>(check: () => T | Promise<T>) => vi.waitFor(check, {timeout: 60_000, interval: 10});

/** Holds the next call of a model until `release`, so that a test can act while the model is running. */
export const holdNext = <Model extends object>(model: Model, method: keyof Model) => {
  const answer = model[method];
  let release, arrive;
  const released = new Promise(resolve => (release = resolve));
  const reached = new Promise(resolve => (arrive = resolve));
  model[method] = async (...args) => {
    model[method] = answer;
    arrive();
    await released;
    return answer(...args);
  };
  return {reached, release};
};

/** A holder, with the steps of verification as the app takes them. */
export const withSteps = (holder: Awaited<ReturnType<TestServer['register']>>) => {
  const add = (kind: string, file = PHOTO, fields = {}) => holder.upload('/documents', {kind, ...fields}, file);
  const documents = async (kind?: string) => (await holder.get('/documents')).body.items.filter(item => !kind || item.kind === kind);
  const status = async () => (await holder.get('/kyc/status')).body;
  const consent = () => holder.post('/kyc/consent', {accepted: true});
  const readCard = async (front = PHOTO, back = PHOTO) => {
    await consent();
    return holder.post('/kyc/card', {frontId: (await add('cnie_front', front)).body.id, backId: (await add('cnie_back', back)).body.id});
  };
  const sendFrame = (id: string, fields = {}, file = PHOTO) => holder.upload(`/kyc/challenge/${id}/frames`, fields, file);
  const finishChallenge = async (frameFor = (_prompt: string) => PHOTO): Promise<string> => {
    const {id, prompt: first} = (await holder.post('/kyc/challenge')).body;
    for (let prompt = first; prompt;) prompt = (await sendFrame(id, {prompt}, frameFor(prompt))).body.prompt;
    return id;
  };
  const prepare = async () => {
    await readCard();
    return finishChallenge();
  };
  const submit = (challengeId: string, names = {}) => holder.post('/kyc', {challengeId, ...NAMES, ...names});
  const decision = () =>
    eventually(async () => {
      const now = await status();
      if ((now.recheck ?? now.status) === 'pending') throw new Error('Still pending.');
      return now;
    });
  return {
    ...holder,
    add,
    documents,
    status,
    consent,
    readCard,
    sendFrame,
    finishChallenge,
    prepare,
    submit,
    decision,
    async verify(names = {}) {
      const {status: code, body} = await submit(await prepare(), names);
      if (code !== 202) throw new Error(`The submission was refused: ${body.error}`);
      return decision();
    },
    badge: async () => (await holder.get('/badge')).body,
    news: async () => (await holder.get('/notifications')).body.items.map(({key}) => key),
  };
};
export type Applicant = ReturnType<typeof withSteps>;

/** One stand-in for a test file. Its models follow `controls` and can be spied on; both are reset after each test. */
export const useVerificationServer = () => {
  const controls: StandInControls = {};
  const models = {cardReader: standInCardReader(controls), faces: standInFaceAnalyser(controls)};
  let server: TestServer;
  let reviewer: Awaited<ReturnType<TestServer['signIn']>>;
  beforeAll(async () => {
    server = await startTestServer(models);
    server.services.log.level = 'silent';
    reviewer = await server.signIn('reviewer@demo.test');
  });
  afterEach(() => {
    vi.restoreAllMocks();
    Object.assign(controls, {scores: undefined, card: undefined});
  });
  afterAll(() => server.close());

  return {
    ...models,
    controls,
    get server() {
      return server;
    },
    get reviewer() {
      return reviewer;
    },
    /** Moves the clock and runs the jobs. The reviewer signs in again, as a session may not last that long. */
    async pass(ms: number) {
      server.advance(ms);
      await server.runJobs();
      reviewer = await server.signIn('reviewer@demo.test');
    },
    applicant: async (registration = {}) => withSteps(await server.register(registration)),
    caseOf: async ({id}: Applicant) => (await reviewer.get('/review/cases?limit=100')).body.items.find(({userId}) => userId === id),
  };
};
