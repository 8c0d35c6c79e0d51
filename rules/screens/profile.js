import { messages, t } from '../language.js';

export const FORM_TONES = { W: 'good', L: 'bad' };
export const FORM_LETTERS = messages({ W: 'W|won, in a table', L: 'L|lost, in a table' });
const FORM_WORDS = messages({ W: 'won|a match', L: 'lost|a match' });

/** The latest results, such as "WLW", in words. */
export const describeForm = form =>
  t('Latest results: {{list}}', { list: [...form].map(letter => FORM_WORDS[letter]).join(', ') });

/** A team's or a player's totals, each as `[label, value, tone]`. */
export const countersOf = totals => ({
  matches: [
    [t('Played|matches'), totals.played],
    [t('Won|matches'), totals.won, 'good'],
    [t('Lost|matches'), totals.lost, 'bad'],
  ],
  sets: [
    [t('Sets won'), totals.setsWon, 'brand'],
    [t('Sets lost'), totals.setsLost],
  ],
  points: [
    [t('Points for'), totals.pointsFor, 'brand'],
    [t('Points against'), totals.pointsAgainst],
  ],
});

export const wonLine = ({ won, played }) =>
  t('{{percent}}% of matches won', { percent: Math.round((100 * won) / played) });

/** How many items of a profile's list show until the rest are asked for. */
export const FIRST_SHOWN = 3;
