import { I18n } from 'i18n-js';
import en from './en.json';

type Message = string | { one: string; other: string };

/** The dotted path of every message in Messages, such as "games.title". */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePath<typeof en>;

const i18n = new I18n({ en });

/** values fill the message's %{name} placeholders, and values.count selects its plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
