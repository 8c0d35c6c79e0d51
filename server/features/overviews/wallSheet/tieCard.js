import { CARD_HEAD, within } from '@pelota/rules/competition/drawing/layout';
import { sidesDown } from '@pelota/rules/competition/drawing/tree';
import { bracketTieTitle, sourceTitle } from '@pelota/rules/competition/stageText';
import { runsBy } from '@pelota/rules/competition/tiebreaks';
import { tieLine } from '@pelota/rules/competition/tieText';
import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { ENDING_MARKS, scoreLine } from '@pelota/rules/match/matches';
import { GREY, INK } from '../../../services/pdf.js';
import { markOf } from './matchLists.js';
import { FAINT, LEADING, LEAST_SIZE } from './paper.js';

const PADDING = 3;
/** The most of a card's width that its figures may take from the names. */
const FIGURES_SHARE = 0.42;

const bySide = figureOf => Object.fromEntries(SIDES.map(side => [side, figureOf(side)]));

/** A leg's figures for a tie's sides: matches won or, for one match, its sets, or the points of its only set. */
function legFigures(tie, matches, format) {
  const played = matches.filter(match => match.ending && !match.annulled);
  if (!played.length) return bySide(() => '·');
  return bySide(side => {
    const there = match => (match.homeTeamId === tie[side]?.teamId ? 'home' : 'away');
    if (matches.length > 1) return played.filter(match => match.winner === there(match)).length;
    const [match] = played;
    return format.setsToWin > 1 || !match.sets.length
      ? match[`${there(match)}Sets`]
      : match.sets[0][there(match)];
  });
}

/** The `figures` beside the sides, a column for each set or leg, and any `score` that the head must give instead. */
function figuresOf(tie, format, mostColumns) {
  if (tie.matches) {
    const legs = runsBy([...tie.matches], (a, b) => a.leg - b.leg);
    const begun = tie.matches.some(match => match.ending);
    return { figures: begun ? legs.map(leg => legFigures(tie, leg, format)) : [] };
  }
  if (tie.sets.length <= mostColumns) return { figures: tie.sets };
  const sets = tie.sets.map(({ home, away }) =>
    tie.turned ? { home: away, away: home } : { home, away },
  );
  return {
    figures: [bySide(side => tie[`${side}Sets`])],
    score: scoreLine({ sets, ending: tie.ending }),
  };
}

/** Under its round's heading, a narrow card needs only its number. */
function printHead(paper, tie, score, { x, middle, width, scale }) {
  const type = { size: Math.max(LEAST_SIZE, 10 * scale) };
  const taken = text => paper.widthOf(text, type) + PADDING;
  const [title, number] = [bracketTieTitle(tie), String(tie.number ?? '')];
  const least = tie.feeders ? number : title;
  const standing = tieLine(tie);
  const status =
    markOf(tie) ||
    score ||
    (taken(least) + taken(standing) <= width && standing) ||
    [paper.date(tie.scheduledAt), ENDING_MARKS[tie.ending]].filter(Boolean).join(' · ');
  const shown = taken(title) + taken(status) <= width + PADDING ? title : least;
  const left = Math.min(width / 2, taken(shown));
  const own = Math.max(left, width - taken(status) + PADDING / 2);
  paper.write(shown, x, middle, { ...type, width: own });
  paper.write(status, x + left, middle, {
    ...type,
    width: width - left,
    align: 'right',
    colour: GREY,
  });
}

function printSide(paper, tie, side, { x, middle, width, height, size }) {
  const team = tie[side];
  const source = tie[`${side}Source`];
  const name = team
    ? `${team.name}${team.seeded ? ` (${team.seed})` : ''}`
    : source
      ? sourceTitle(source)
      : t('To be decided');
  const under = team?.replaces
    ? t('In place of {{replaces}}', { replaces: team.replaces })
    : team?.players.join(' / ');
  const bold = Boolean(team) && team.teamId === tie.winnerId;
  const small = { width, size: Math.max(LEAST_SIZE, 0.8 * size), colour: GREY };
  const fitting = paper.widthOf(name, { size, bold }) <= width;
  const own = { width, bold, size: team && fitting ? size : small.size, colour: team ? INK : GREY };
  const lines = within(Math.floor((height + 0.5) / (own.size * LEADING)), 1, 3);
  if (!under) return paper.write(name, x, middle, { ...own, lines });
  paper.write(name, x, middle - (small.size * LEADING) / 2, own);
  paper.write(under, x, middle + (own.size * LEADING) / 2, small);
}

/** A tie in its box, with its winner in bold. `scale` is that of the drawing. */
export function printTie(paper, { match: tie, x, y, width, height }, { scale, format }) {
  const [head, size] = [CARD_HEAD * scale, Math.max(7.5, 13 * scale)];
  const [inner, column, half] = [width - 2 * PADDING, 1.65 * size, (height - head) / 2];
  const { figures, score } = figuresOf(tie, format, (FIGURES_SHARE * inner) / column);
  paper.doc.roundedRect(x, y, width, height, 3).lineWidth(0.6).stroke(INK);

  printHead(paper, tie, score, { x: x + PADDING, middle: y + head / 2, width: inner, scale });

  const nameWidth = inner - figures.length * column;
  sidesDown(tie).forEach((side, index) => {
    const top = y + head + index * half;
    paper.line(
      [x, x + width].map(at => [at, top]),
      0.25,
      FAINT,
    );
    const place = { x: x + PADDING, middle: top + half / 2, width: nameWidth, height: half, size };
    printSide(paper, tie, side, place);
    const bold = Boolean(tie.winnerId) && tie[side]?.teamId === tie.winnerId;
    figures.forEach((each, at) =>
      paper.write([String(each[side])], place.x + nameWidth + at * column, place.middle, {
        width: column,
        size,
        bold,
        align: 'right',
      }),
    );
  });
}

/** Until it is decided, the box is left for a pen. */
export function printChampion(paper, { x, y, width, height }, name, scale) {
  const style = { width: width - 2 * PADDING, align: 'centre' };
  const head = CARD_HEAD * scale + 2;
  paper.doc.roundedRect(x, y, width, height, 3).lineWidth(1.8).stroke(INK);
  paper.write(t('CHAMPION'), x + PADDING, y + head / 2 + 2, {
    ...style,
    size: Math.max(LEAST_SIZE, 11 * scale),
    colour: GREY,
  });
  if (name)
    paper.write(name, x + PADDING, y + (head + height) / 2 - 1, {
      ...style,
      size: 16 * scale,
      lines: 3,
      bold: true,
    });
}
