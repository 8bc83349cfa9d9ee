import type {Language} from '@badge/contract';
import i18next from 'i18next';
import ar from './ar.json';
import en from './en.json';
import fr from './fr.json';
import zgh from './zgh.json';

export type MessageKey = keyof typeof en;
export type MessageValues = Record<string, string>;

export interface Message {
  title: string;
  body: string;
}

/** Typed so that a message missing in any language fails the build. */
const MESSAGES: Record<Language, Record<MessageKey, Message>> = {ar, en, fr, zgh};

const translator = i18next.createInstance();
// Mail and notifications are plain text: nothing is escaped, and a value is never read as a template.
await translator.init({
  resources: Object.fromEntries(Object.entries(MESSAGES).map(([language, translation]) => [language, {translation}])),
  interpolation: {escapeValue: false},
});

export const renderMessage = (language: Language, key: MessageKey, values: MessageValues = {}): Message => ({
  title: translator.t(`${key}.title`, {lng: language, replace: values}),
  body: translator.t(`${key}.body`, {lng: language, replace: values}),
});
