import type {User} from '@badge/contract';
import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';

export const USER: User = {
  id: '7b0c1f0e-3f43-4a51-9d55-0c5c2b6f1a01',
  email: 'sara@demo.test',
  role: 'student',
  language: 'fr',
  name: null,
  kycStatus: 'none',
  reminderLeadMinutes: 60,
  institution: {id: '7b0c1f0e-3f43-4a51-9d55-0c5c2b6f1a02', name: 'Demo', code: 'DEMO'},
};

type Answer = {status: number; data?: unknown} | 'unreachable';

export const refusal = (status: number, error: string): Answer => ({status, data: {error, message: ''}});

/** Takes the place of the network under axios, and returns the requests that reach it. */
export function fakeServer(answer: (request: InternalAxiosRequestConfig) => Answer | Promise<Answer>) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    const reply = await answer(config);
    if (reply === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return {data: '', statusText: '', headers: {}, config, ...reply};
  };
  return requests;
}
