import { setImmediate as pause } from 'node:timers/promises';
import {
  COLUMN_GAP,
  LEAST_PITCH,
  MARGIN,
  columnCount,
  layOutWhole,
  levelIn,
  within,
} from '@pelota/rules/competition/drawing/layout';
import { partsOf, rowsOf } from '@pelota/rules/competition/drawing/parts';
import { shortRoundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { LEAST_SIZE, LEFT, WIDTH } from './paper.js';
import { printChampion, printTie } from './tieCard.js';

/** What a page holds at the least scale, at which a side has room for two lines of the least type. */
const PAGE = { rows: 16, columns: 5 };
const SCALES = [0.48, 0.75];
const COLUMN_WIDTH = 215;
const WIDEST_COLUMN = 380;
const HEADINGS = 20;
/** Beside a drawing that joins one on another page. */
const SIGNPOST = 30;
const TALLEST = 720;

/** A part's drawing in points, from the top left of the room that is left between any signposts. */
function drawingOf(part, room) {
  const columns = columnCount(part);
  const rows = part.isLadder
    ? part.treeOrder.length + Number(part.hasChampion)
    : Math.max(
        rowsOf(part.treeOrder),
        1 + Number(part.hasChampion) + Number(Boolean(part.forThird)),
      );
  const wanted = within(
    Math.min(room / (columns * COLUMN_WIDTH), TALLEST / (rows * LEAST_PITCH)),
    ...SCALES,
  );
  const width = Math.min(room / wanted, columns * WIDEST_COLUMN) + 2 * MARGIN;
  const pitch = within(TALLEST / wanted / rows, LEAST_PITCH, 1.4 * LEAST_PITCH);
  const drawing = layOutWhole(part, width, rows * pitch + 1);
  const scale = Math.min(wanted, TALLEST / drawing.height);
  return { ...drawing, scale, width: (width - 2 * MARGIN) * scale };
}

/** `elsewhere` says on which other page a match's winner plays next, and on which a feeder is drawn. */
async function printPart(paper, { part, drawing, left }, elsewhere, { champion, format }) {
  const { scale } = drawing;
  const top = paper.y + HEADINGS;
  const onPage = ([x, y]) => [left + (x - MARGIN) * scale, top + y * scale];
  const boxOf = ({ match, x, y, width, height }) => {
    const [pageX, pageY] = onPage([x, y]);
    return { match, x: pageX, y: pageY, width: width * scale, height: height * scale };
  };
  const signpost = { width: SIGNPOST, size: LEAST_SIZE + 1, bold: true };
  const toPage = number => t('p. {{number}}|page', { number });

  for (const round of part.isLadder ? [] : part.rounds) {
    const { x, width } = boxOf(drawing.cards.find(card => card.match === round.matches[0]));
    paper.write(shortRoundTitle(round), x, top - 8, { width, size: 9, bold: true });
  }
  for (const { points } of drawing.lines) paper.line(points.map(onPage), 0.6);
  for (const card of drawing.cards) {
    printTie(paper, boxOf(card), { scale, format });
    const next = elsewhere.next(card.match);
    if (next) {
      const [x, y] = onPage([card.x + card.width, levelIn(card, 1)]);
      paper.write(`→ ${toPage(next)}`, x + 2, y, { ...signpost, width: SIGNPOST + 12 });
    }
    card.match.feeders?.forEach((feeder, side) => {
      const from = elsewhere.drawn(feeder);
      const [x, y] = onPage([card.x - COLUMN_GAP, levelIn(card, side + 0.5)]);
      if (from) paper.write(toPage(from), x - SIGNPOST - 2, y, { ...signpost, align: 'right' });
    });
  }
  if (drawing.champion) printChampion(paper, boxOf(drawing.champion), champion, scale);
  paper.advance(HEADINGS + drawing.height * scale);
  await pause();
}

/** Gives the `height` that a cup's drawing starts with, and a function to `print` it. Each part of several has a page. */
export function planBracket(cup) {
  const parts = partsOf(cup, PAGE);
  const partOf = new Map(
    parts.flatMap((part, index) => part.treeOrder.map(match => [match, index])),
  );
  const nextOf = new Map(
    cup.treeOrder.flatMap(match => match.feeders.map(feeder => [feeder, match])),
  );
  nextOf.delete(null);
  const sheets = parts.map((part, index) => {
    const margin = matches =>
      matches.some(each => each && partOf.get(each) !== index) ? SIGNPOST + 4 : 0;
    const before = margin(part.treeOrder.flatMap(match => match.feeders));
    const room = WIDTH - before - margin(part.treeOrder.map(match => nextOf.get(match)));
    const drawing = drawingOf(part, room);
    return { part, drawing, left: LEFT + before + (room - drawing.width) / 2 };
  });

  async function print(paper, details) {
    const firstPage = paper.page;
    for (const [index, sheet] of sheets.entries()) {
      if (index) paper.turn();
      const drawn = match => match && partOf.get(match) !== index && firstPage + partOf.get(match);
      await printPart(paper, sheet, { drawn, next: match => drawn(nextOf.get(match)) }, details);
    }
  }
  const [{ drawing }] = sheets;
  return { height: HEADINGS + drawing.height * drawing.scale, print };
}
