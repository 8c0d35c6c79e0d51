// French puts a space before a colon or a semicolon, so code never writes one itself.
import { t } from '../language.js';

/** "Referee: Maite Etxarri" */
export const labelled = (label, text) => `${label}${t(':|after a label')} ${text}`;

/** A list of items that may hold commas. */
export const withSemicolons = items => items.join(`${t(';|between items')} `);
