// Hermes has no plural rules of its own.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/ca.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/eu.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@pelota/rules/languages/all';

/** A phone has every language from the start. */
export const loadCatalogue = async () => true;
