// Only signed results are drawn. A score in play would be old by the time the app takes over.
import { TZDate } from '@date-fns/tz';
import { roundTitle, shortRoundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { SIDES, otherSide } from '@pelota/rules/match/formats';
import { matchTitle, scoreLine, sideOf } from '@pelota/rules/match/matches';
import { stateOf } from '@pelota/rules/match/state';
import { edgeOf, headlineOf, needsMark, resultLine } from '@pelota/rules/screens/match';
import { matchMark } from '@pelota/rules/screens/matchMark';
import { labelled, withSemicolons } from '@pelota/rules/text/punctuation';
import { spellTime } from '@pelota/rules/text/times';
import { timeIn } from '../../../services/calendar.js';
import { markup } from '../../../services/page.js';
import { avatar, badge, dotted, note, screen, text } from './parts.js';

const timeOf = (match, now) => spellTime(new TZDate(match.scheduledAt, now.timeZone), now);

/** A chat keeps its preview for days, so that never says "Today". */
const dateOf = (match, now) => timeIn(now.timeZone, match.scheduledAt);

const scoredTitle = match =>
  scoreLine(match) ? labelled(matchTitle(match), scoreLine(match)) : matchTitle(match);

export const matchSummary = (match, now) =>
  match.ending
    ? scoredTitle(match)
    : labelled(matchTitle(match), matchMark(match)?.title ?? dateOf(match, now));

function sideLine(match, side) {
  const { teamId, name } = sideOf(match, side);
  const won = match.winner === side;
  const [bright, plain] = [won ? 'brand' : 'bright', teamId ? 'bright' : 'faint'];
  const sets = match.sets.map(set =>
    set[side] > set[otherSide(side)]
      ? markup`<b class="set ${bright}">${set[side]}</b>`
      : markup`<span class="set faint">${set[side]}</span>`,
  );
  return markup`<div class="side">${teamId && avatar(name, 34)}${
    won ? text('strong', 'brand', name) : text('body', plain, name)
  }${sets}</div>`;
}

export const matchCard = (match, now) =>
  markup`<div class="card edged edge-${edgeOf(stateOf(match))}">
<div class="spread">${text('tag', 'brand', roundTitle(match))}${note(timeOf(match, now))}</div>
${SIDES.map(side => sideLine(match, side))}
<div class="spread foot">${note(match.venue, 'faint')}${badge(matchMark(match))}</div></div>`;

function heroSide(match, side) {
  const { teamId, name } = sideOf(match, side);
  const won = match.winner === side;
  return markup`<div class="fill centred">${[
    avatar(teamId ? name : '?', 56, won && 'brand'),
    text('name', won ? 'brand' : 'bright', name),
    won && text('tag', 'muted', t('Winner')),
  ]}</div>`;
}

function hero(match, now) {
  const [score, unit] = headlineOf(match);
  const headline = markup`<div class="headline">
<p class="${match.ending ? 'bright' : 'faint'}" style="font-size:${score.length > 4 ? 24 : 30}px">${score}</p>
${text('tag', 'muted', unit)}</div>`;
  return markup`<div class="card top centred">${[
    text('tag', 'brand', dotted(match.competitionName, roundTitle(match))),
    markup`<div class="sides">${heroSide(match, 'home')}${headline}${heroSide(match, 'away')}</div>`,
    text('heading', 'bright', resultLine(match)),
    needsMark(match) && badge(matchMark(match)),
    note(dotted(timeOf(match, now), match.venue)),
  ]}</div>`;
}

export const matchPage = {
  load: (read, id) => read(`/matches/${id}`),
  draw: (match, now) => ({
    title: scoredTitle(match),
    description: dotted(
      matchMark(match)?.title,
      match.competitionName,
      roundTitle(match),
      dateOf(match, now),
      match.venue,
    ),
    body: screen({ title: t('Match') }, hero(match, now)),
  }),
};

export const tiePage = {
  /** A tie of one match lists none. */
  load: async (read, id) =>
    (await read(`/matches/${id}/tie`)).matches ?? [await read(`/matches/${id}`)],
  draw(matches, now) {
    const [first] = matches;
    return {
      title: matchTitle(first),
      description: withSemicolons(matches.map(match => matchSummary(match, now))),
      body: screen(
        { title: shortRoundTitle(first), subtitle: first.competitionName },
        matches.map(match => matchCard(match, now)),
      ),
    };
  },
};
