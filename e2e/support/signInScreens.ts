import {expect, type Page} from '@playwright/test';
import {button, heading, PIN, typePin} from './app';
import {t as french} from './strings';

/** Drives the screens of a signed-out user. */
export function signInScreens(page: Page, t = french) {
  const submitAddress = async (email: string) => {
    await page.getByLabel(t('email')).fill(email);
    await button(page, t('code_send')).click();
  };
  const chooseInstitution = async (name = 'Université de Démonstration') => {
    await page.getByRole('button', {name: `${t('institution')}:`}).click();
    await page.getByRole('radio', {name}).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  return {
    submitAddress,
    chooseInstitution,
    async register(email: string) {
      await button(page, t('register')).click();
      await chooseInstitution();
      await submitAddress(email);
    },
    async signIn(email: string) {
      await button(page, t('sign_in')).click();
      await submitAddress(email);
    },
    typeCode: (code = '123456') => page.getByLabel(t('code')).fill(code),
    async setPin(pin = PIN) {
      for (const step of ['pin_choose', 'pin_again']) {
        await expect(heading(page, t(step))).toBeVisible();
        await expect(page.getByLabel(t(step))).toHaveValue('');
        await typePin(page, pin);
      }
      await expect(heading(page, t('pin_again'))).toHaveCount(0);
    },
  };
}
