import type {Language} from '@badge/contract';
import ar from './ar.json';
import {spellInstant} from './dates';
import en from './en.json';
import fr from './fr.json';
import zgh from './zgh.json';

export type MessageKey = keyof typeof en;
/** `startsAt` is an ISO instant, which is spelled out in the reader's language. */
export type MessageValues = Record<string, string>;

export interface Message {
  title: string;
  body: string;
}

/** Typed so that a message missing in any language fails the build. */
const MESSAGES: Record<Language, Record<MessageKey, Message>> = {ar, en, fr, zgh};

/** Mail and notifications are plain text, so nothing is escaped. It takes one pass, so a value is never read as a template. */
export const renderMessage = (language: Language, key: MessageKey, values: MessageValues = {}): Message => {
  const shown = values.startsAt ? {...values, startsAt: spellInstant(language, new Date(values.startsAt))} : values;
  const fill = (template: string): string => template.replace(/{{(\w+)}}/g, (_, name: string) => shown[name] ?? '');
  const {title, body} = MESSAGES[language][key];
  return {title: fill(title), body: fill(body)};
};
