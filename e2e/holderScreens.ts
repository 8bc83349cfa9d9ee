import {appointmentApi} from '@badge/contract';
import type {Page} from '@playwright/test';
import {type Account, type Api, t} from './support';

export const HOUR = 3_600_000;
export const TRICKY_TEXT = '<b>x</b> =1+1 100% {{place}}\nsecond line';

export const tabOf = (page: Page, name: string) => page.getByRole('tab', {name: t(`tab_${name}`)});
export const row = (page: Page, name: string) => page.getByRole('button', {name});
export const shownText = (page: Page, text: string) => page.getByText(text, {exact: true}).filter({visible: true});

export const openSettings = (page: Page) => page.getByRole('button', {name: `${t('settings')}, `}).click();

/** A reviewer who gives the holder appointments, so many hours from now. */
export async function deskFor(api: Api, holder: Account) {
  const reviewer = await api.signIn(`reviewer@${holder.user.institution.code.toLowerCase()}.test`);
  return {
    reviewer,
    book: (hours: number, details: object = {}) =>
      reviewer.call(appointmentApi.create, {
        body: {
          userId: holder.user.id,
          startsAt: new Date(Date.now() + hours * HOUR).toISOString(),
          place: 'Bureau 12',
          purpose: 'Remise du diplôme',
          ...details,
        },
      }),
    cancel: (id: string) => reviewer.call(appointmentApi.update, {params: {id}, body: {state: 'cancelled'}}),
  };
}
