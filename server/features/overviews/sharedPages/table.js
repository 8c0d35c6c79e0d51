import { seatsFrom } from '@pelota/rules/competition/qualifying';
import { t } from '@pelota/rules/language';
import { tiebreakLine } from '@pelota/rules/screens/orderNote';
import { placeLine } from '@pelota/rules/screens/runLine';
import {
  markedRows,
  movesFrom,
  rulingsUnder,
  showsChampion,
  tableFormat,
  tableLines,
} from '@pelota/rules/screens/table';
import {
  columnsOf,
  edgeOfRow,
  entrantHead,
  footnotesOf,
  placeOf,
  qualifiedLine,
  rulingMarks,
  toneOf,
} from '@pelota/rules/screens/tableRow';
import { labelled } from '@pelota/rules/text/punctuation';
import { markup } from '../../../services/page.js';
import { formCircles, note, rowCard, section, text } from './parts.js';

/** A line for each team that has played, the best placed first. */
export const leaders = ({ standings }) =>
  standings.items
    .filter(row => row.played)
    .sort((a, b) => a.place - b.place)
    .map(row => labelled(row.name, placeLine(row)));

const head = ({ row, table }) =>
  markup`<table><thead><tr class="tag onBrand"><th class="place">#<th class="who">${entrantHead(row)}${columnsOf(
    table,
  ).map(({ width, head: key }) => markup`<th style="--width:${width}">${t(key)}`)}<tbody>`;

const movement = places =>
  places ? markup`<b class="movement ${places > 0 ? 'good' : 'bad'}">${Math.abs(places)}</b>` : '';

const trend = (row, { format }) =>
  markup`<td class="trend"><div class="place">${movement(row.movement)}</div>${formCircles(row.form)}${
    row.tiebreak && note(tiebreakLine(row, format), 'faint')
  }`;

function tableRow(entry, rulings) {
  const { row, table, prospect } = entry;
  const edge = edgeOfRow(entry);
  const name = [
    text('label', 'bright', row.name),
    prospect?.sure === 'qualified' && note(qualifiedLine(prospect.stage), toneOf(prospect.stage)),
    note(rulingMarks(row, footnotesOf(rulings, row.teamId)), 'caution'),
  ];
  const figures = columnsOf(table).map(
    ({ kind = 'cell', tone, width, of }) =>
      markup`<td class="${kind} ${tone}" style="--width:${width}">${of(row)}`,
  );
  return markup`<tr class="${edge && markup`edge-${edge.tone}`} ${edge?.faded && 'faded'}">
<td class="place label muted">${placeOf(row, table)}<th class="who" scope="row">${name}${figures}${
    row.played > 0 && trend(row, table)
  }`;
}

function drawLine({ title, entry, awaited, onward, tone }, rulings) {
  if (title) return section(title);
  if (awaited) return markup`<p class="awaited cell muted">${awaited}</p>`;
  if (onward) return markup`<p class="onward note ${tone}">${onward}</p>`;
  return [
    entry.index === 0 && head(entry),
    tableRow(entry, rulings),
    entry.index === entry.count - 1 && markup`</table>`,
  ];
}

export function drawTable(competition, stages, { stage, standings, rulings }) {
  const seats = stage ? seatsFrom(stages, stage.id, rulings) : [];
  const entries = markedRows(
    { format: tableFormat(competition.format, stage, stages), rows: standings.items },
    { stage, seats, moves: movesFrom(competition.table, stage, stages) },
  );
  const noted = rulingsUnder(rulings, stage, seats);
  return [
    showsChampion(competition, stage) &&
      rowCard({ title: competition.championName, detail: t('Champion'), edge: 'brand' }),
    markup`<div>${tableLines(entries, stage, seats).map(line => drawLine(line, noted))}</div>`,
  ];
}
