// Matches as an iCalendar file. An event says only what the match's public page does.
import { bookingOf } from '@pelota/rules/competition/bookings';
import { rulingMark } from '@pelota/rules/competition/rulings';
import { roundTitle } from '@pelota/rules/competition/stageText';
import { isNeedless } from '@pelota/rules/competition/ties';
import { inLanguage, t } from '@pelota/rules/language';
import { matchTitle, outcomeLine, scoreLine } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { labelled } from '@pelota/rules/text/punctuation';
import ical, { ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { isOff } from '../../matchDay/announcements/news.js';
import { stampOf } from './sequences.js';

const REFRESH_SECONDS = 3600;

/**
 * Typed text on one line. The format allows no control character, the library does not escape a
 * calendar's name, and Google reads a description as HTML.
 */
const plain = text =>
  text
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .replaceAll('<', '‹')
    .replaceAll('>', '›');

/** Few calendars show an event's status, so its title says it too. */
function markOf(match) {
  if (isNeedless(match)) return t('Not needed|a third leg');
  if (match.annulled) return MATCH_STATE_TITLES.annulled;
  if (match.inDoubt) return t('In doubt|match');
  if (match.state === 'postponed') return MATCH_STATE_TITLES.postponed;
  if (match.disputed) return t('Under review');
  return match.ruling && rulingMark(match);
}

/** Some calendars hide a cancelled event, so a postponed match is only tentative. */
function statusOf(match) {
  if (isOff(match)) return ICalEventStatus.CANCELLED;
  return match.inDoubt || match.state === 'postponed'
    ? ICalEventStatus.TENTATIVE
    : ICalEventStatus.CONFIRMED;
}

function eventOf(match, { publicUrl }) {
  const { from, until } = bookingOf(match);
  const [mark, status, stamp] = [markOf(match), statusOf(match), stampOf(match.sequence)];
  const score = scoreLine(match);
  const title = score ? `${matchTitle(match)} (${score})` : matchTitle(match);
  const url = `${publicUrl}/app/matches/${match.id}`;
  const lines = [
    [match.competitionName, roundTitle(match)].filter(Boolean).join(' · '),
    match.ending && labelled(t('Result'), outcomeLine(match)),
    url,
  ];
  return {
    // Without the server's name, which may change.
    id: `${match.id}@pelota`,
    sequence: match.sequence,
    stamp,
    lastModified: stamp,
    start: new Date(from),
    end: new Date(until),
    summary: plain(mark ? labelled(mark, title) : title),
    description: lines.filter(Boolean).map(plain).join('\n'),
    location: plain(match.venue) || null,
    url,
    status,
    transparency:
      isOff(match) || match.state === 'postponed'
        ? ICalEventTransparency.TRANSPARENT
        : ICalEventTransparency.OPAQUE,
  };
}

/** `name()` words the calendar's own name. A calendar server sends no Accept-Language, so the address says the language. */
export function writeFeed({ settings, query }, name, matches) {
  const language = query.language ?? settings.language;
  const calendar = inLanguage(language, () =>
    ical({
      // not-a-message
      prodId: { company: 'pelota', product: 'matches', language },
      name: plain(name()),
      ttl: REFRESH_SECONDS,
      events: matches.map(match => eventOf(match, settings)),
    }),
  );
  // The library leaves the last line unended.
  return Buffer.from(`${calendar}\r\n`);
}
