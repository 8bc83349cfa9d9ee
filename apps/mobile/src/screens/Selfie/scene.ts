import type {Prompt} from '@badge/contract';
import type {SnapshotFrom} from 'xstate';
import {i18n} from '../../localization/i18n';
import type {selfieMachine} from '../../machines/selfie';

export type SelfieState = SnapshotFrom<typeof selfieMachine>;

interface Scene {
  title: string;
  detail: string;
  cue: Prompt | 'seen' | 'not_seen';
}

const sceneNameOf = (state: SelfieState): Prompt | 'ready' | 'paused' | 'seen' | 'not_seen' | 'incomplete' | 'unseen' | 'done' => {
  const {prompt, results} = state.context;
  if (state.matches('running')) return prompt;
  if (state.matches('resting')) return results.at(-1) ? 'seen' : 'not_seen';
  return (['paused', 'incomplete', 'unseen', 'done'] as const).find(name => state.matches(name)) ?? 'ready';
};

const CUES = {ready: 'look_straight', paused: 'look_straight', incomplete: 'not_seen', unseen: 'not_seen', done: 'seen'} as const;

/** What the screen says and draws in a state of the machine. */
export const sceneOf = (state: SelfieState): Scene => {
  const name = sceneNameOf(state);
  const cue = name in CUES ? CUES[name as keyof typeof CUES] : (name as Scene['cue']);
  const finished = name === 'seen' && state.context.next === null;
  return {title: i18n.t(`selfie_${name}`), detail: i18n.t(`selfie_${finished ? 'done' : name}_how`), cue};
};
