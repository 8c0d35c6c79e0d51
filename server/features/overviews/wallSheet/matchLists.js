import { roundsOf } from '@pelota/rules/competition/rounds';
import { rulingMark } from '@pelota/rules/competition/rulings';
import {
  bracketTieTitle,
  groupTitle,
  shortRoundTitle,
  titleInTie,
} from '@pelota/rules/competition/stageText';
import { tieLine } from '@pelota/rules/competition/tieText';
import { t } from '@pelota/rules/language';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { GREY } from '../../../services/pdf.js';
import { printGrid } from './grid.js';

/** A word for what a match's date and score leave unsaid. Paper does not follow a match in play. */
export function markOf(match) {
  if (match.disputed) return t('Under review');
  if (['postponed', 'stopped', 'annulled'].includes(match.state))
    return MATCH_STATE_TITLES[match.state];
  return match.ending && match.ruling && match.ruling.kind !== 'replacement'
    ? rulingMark(match)
    : '';
}

const sideColumn = (side, align) => ({
  align,
  of: match => sideOf(match, side).name,
  isBold: match => match.winner === side,
});

const resultOf = match => [scoreLine(match), markOf(match)].filter(Boolean).join(' · ') || '–';

function printMatches(paper, title, matches, labelOf = () => '') {
  const quiet = { size: 7.5, colour: GREY };
  const columns = [
    matches.some(labelOf) && { ...quiet, width: matches[0].group ? 36 : 72, of: labelOf },
    { ...quiet, width: 74, of: match => paper.date(match.scheduledAt) },
    sideColumn('home', 'right'),
    { width: 76, align: 'centre', lines: 3, of: resultOf },
    sideColumn('away'),
    { ...quiet, width: 80, of: match => match.venue },
  ];
  return printGrid(paper, { title, columns: columns.filter(Boolean), rows: matches, size: 8.5 });
}

/** Matches by round, in playing order. */
export async function printRounds(paper, matches) {
  for (const { round } of roundsOf(matches)) {
    const own = matches.filter(match => match.round === round).sort((a, b) => a.group - b.group);
    await printMatches(
      paper,
      shortRoundTitle(own[0]),
      own,
      ({ group }) => group && groupTitle(group),
    );
  }
}

/**
 * What a cup's cards have no room for: each match of a tie of several, and the venues of the single
 * matches whose sides are waiting to play.
 */
export async function printTies(paper, cup, matches) {
  const byId = new Map(matches.map(match => [match.id, match]));
  for (const { matches: ties } of cup.rounds) {
    for (const tie of ties.filter(each => each.matches)) {
      const title = [bracketTieTitle(tie), tieLine(tie)].filter(Boolean).join(' · ');
      await printMatches(paper, title, tie.matches, titleInTie);
    }
    const waiting = ties.filter(tie => !tie.matches && !tie.ending && tie.home && tie.away);
    await printRounds(
      paper,
      waiting.flatMap(tie => byId.get(tie.matchId) ?? []),
    );
  }
}
