// not-a-message: this file defines them.
// Every word that people read passes through here. A message's key is its English: see docs/languages.md.

import { format } from 'date-fns/format';
import { createInstance } from 'i18next';

/** Each by its own name. */
export const LANGUAGES = {
  en: 'English',
  es: 'Español',
  eu: 'Euskara',
  fr: 'Français',
  ca: 'Valencià',
};

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: {},
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  ignoreJSONStructure: false,
  interpolation: { escapeValue: false },
});

const dateLocales = {};
let readerLanguage = () => 'en';
let fixed = null;

/** `dates` is the language's date-fns locale. */
export function addCatalogue(language, catalogue, dates = dateLocales[language]) {
  i18n.addResourceBundle(language, 'translation', catalogue);
  dateLocales[language] = dates;
}

export const hasCatalogue = language =>
  language === 'en' || i18n.hasResourceBundle(language, 'translation');

/** Says how to find the reader's language: it is the device's in a client, and each call's in the server. */
export const followLanguage = find => (readerLanguage = find);

export const currentLanguage = () => fixed ?? readerLanguage();

/** Runs a function that awaits nothing in another language than the reader's. */
export function inLanguage(language, write) {
  const outer = fixed;
  fixed = language;
  try {
    return write();
  } finally {
    fixed = outer;
  }
}

/** The API's names of stages and rounds are English for every caller. Clients word them from their keys. */
export const inEnglish = write => inLanguage('en', write);

/** The first of a reader's language tags, such as "ca-ES-valencia", that the product speaks. */
export const bestLanguage = tags =>
  tags
    .map(tag => tag.toLowerCase().split(/[-_]/)[0])
    .find(code => Object.keys(LANGUAGES).includes(code)) ?? 'en';

/** Where one English word has two meanings, its key says which after a bar: "Points|in a table". */
const english = key => key.split('|')[0];

export const t = (key, values) =>
  i18n.t(key, { lng: currentLanguage(), defaultValue: english(key), replace: values });

/** A message that depends on a `{{count}}`. */
export const tn = (count, one, many, values) =>
  i18n.t(many, {
    lng: currentLanguage(),
    count,
    defaultValue: english(many),
    defaultValue_one: one,
    replace: { ...values, count },
  });

/** A table of messages, each put into the reader's language when it is read. */
export const messages = keys =>
  Object.defineProperties(
    {},
    Object.fromEntries(
      Object.entries(keys).map(([name, key]) => [name, { enumerable: true, get: () => t(key) }]),
    ),
  );

/** Marks a message that is kept as its key. Whatever shows it calls `t`. */
export const marked = key => key;

/** The same for an object whose keys are messages, such as a table's columns. */
export const headed = object => object;

export const ordinal = count =>
  i18n.t('{{count}}th', {
    lng: currentLanguage(),
    count,
    ordinal: true,
    defaultValue_ordinal_one: '{{count}}st',
    defaultValue_ordinal_two: '{{count}}nd',
    defaultValue_ordinal_few: '{{count}}rd',
  });

/** A date in a date-fns pattern, which each catalogue spells its own way. */
export function spellDate(date, pattern) {
  // The library's short weekdays are ambiguous in Basque and Valencian.
  const weekday = () => `'${t('Sun Mon Tue Wed Thu Fri Sat').split(' ')[date.getDay()]}'`;
  return format(date, t(`${pattern}|date pattern`).replace(/\bEEE\b/, weekday), {
    locale: dateLocales[currentLanguage()],
  });
}
