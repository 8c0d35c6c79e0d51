// What speaks against the dates of new rounds, as sentences. None of it stops staff.
import { t, tn } from '@pelota/rules/language';
import { compareNames } from '@pelota/rules/text/names';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memoise } from '../../../services/memoise.js';
import { dayIn } from '../../../services/calendar.js';
import { transact } from '../../../transact.js';
import { tryChange } from '../facts/change.js';
import { getCompetition } from '../facts/competition.js';
import { byId } from '../facts/match.js';
import { makingFixtures } from './fixtures.js';

const VENUES_NAMED = 5;

function lateLines(late) {
  if (!late.length) return [];
  const venues = [...new Set(late.map(match => match.venue))].filter(Boolean).sort(compareNames);
  const days = late.reduce((most, match) => Math.max(most, match.days), 0);
  return [
    tn(
      late.length,
      '{{count}} match finds no free turn on the day of its round, and goes to a later day.',
      '{{count}} matches find no free turn on the day of their round, and go to a later day.',
    ),
    days > 1 &&
      tn(days, 'The longest wait is {{count}} day.', 'The longest wait is {{count}} days.'),
    venues.length > 0 &&
      t('Venues: {{list}}', {
        list: [...venues.slice(0, VENUES_NAMED), ...(venues[VENUES_NAMED] ? ['…'] : [])].join(', '),
      }),
  ].filter(Boolean);
}

const pastRoundLines = ({ now }, firstAt) =>
  firstAt < now ? [t('The first round is in the past.')] : [];

/** The `count` of the matches that a `change` would add, their `firstAt` and `lastAt`, and the warnings as `items`. Nothing is stored. */
export async function previewRounds(call, competitionId, change) {
  const roundAt = new Map();
  const { rows } = await tryChange(call, competitionId, async facts => {
    const present = byId(facts.matches);
    await change(facts);
    for (const { id, scheduledAt } of facts.matches)
      if (!present.has(id)) roundAt.set(id, scheduledAt);
  });
  const dayOf = memoise(instant => dayIn(call.settings.timeZone, instant));
  const added = rows.matches.filter(({ id }) => roundAt.has(id));
  const times = added.map(match => match.scheduledAt).sort();
  const late = added
    .filter(({ id, scheduledAt }) => dayOf(scheduledAt) !== dayOf(roundAt.get(id)))
    .map(({ id, scheduledAt, venue }) => ({
      venue,
      days: differenceInCalendarDays(dayOf(scheduledAt), dayOf(roundAt.get(id))),
    }));
  const items = [...pastRoundLines(call, times[0]), ...lateLines(late)];
  return { count: added.length, firstAt: times[0] ?? null, lastAt: times.at(-1) ?? null, items };
}

/** Those warnings from a calendar alone, which says where the matches go only for the `legs` of a league. */
export async function fixtureWarnings(call, competitionId, fields) {
  const { kind } = await getCompetition(call.db, competitionId);
  if (kind === 'cup' || !fields.legs) return pastRoundLines(call, fields.firstAt);
  async function preview(inner) {
    const change = makingFixtures(inner, { existing: 'replace', ...fields });
    return (await previewRounds(inner, competitionId, change)).items;
  }
  return transact(call, preview).catch(error => {
    if (error.statusCode !== 409) throw error;
    return pastRoundLines(call, fields.firstAt);
  });
}
