import { onwardLines } from '@pelota/rules/competition/qualifying';
import { groupTitle, sourceTitle } from '@pelota/rules/competition/stageText';
import { signed, tableNote } from '@pelota/rules/competition/tableText';
import { pointDifference, setDifference } from '@pelota/rules/competition/tiebreaks';
import { t, tn } from '@pelota/rules/language';
import { printGrid } from './grid.js';

const nameOf = ({ name, withdrawn, deducted }) =>
  [
    name,
    withdrawn && t('Withdrawn|team'),
    deducted > 0 &&
      tn(deducted, '{{count}} point deducted', '{{count}} points deducted|in a table'),
  ]
    .filter(Boolean)
    .join(' · ');

const figure = (head, of, more) => ({
  head,
  width: 32,
  align: 'right',
  of: row => (row.teamId ? of(row) : ''),
  ...more,
});

const columnsFor = format =>
  [
    { width: 22, align: 'right', of: row => (row.played ? row.place : '–') },
    { of: nameOf, isBold: row => row.teamId },
    figure(t('P|played, in a table'), row => row.played),
    figure(t('W|won, in a table'), row => row.won),
    figure(t('L|lost, in a table'), row => row.lost),
    format.setsToWin > 1 &&
      figure(t('SD|set difference, in a table'), row => signed(setDifference(row))),
    figure(t('PD|points difference, in a table'), row => signed(pointDifference(row))),
    figure(t('Pts|points, in a table'), row => row.points, { isBold: () => true }),
  ].filter(Boolean);

const awaited = seats =>
  seats
    .filter(seat => !seat.teamId && !seat.bye)
    .map(({ source }) => ({ name: source ? sourceTitle(source) : t('To be decided') }));

/** A stage's table for each group, with where it leads among the `onward` seats, and the rules of its order. */
export async function printTables(paper, { stage, standings, onward, table, format }) {
  for (const [index, seats] of stage.seats.entries()) {
    const group = index + 1;
    await printGrid(paper, {
      title: stage.seats.length > 1 ? groupTitle(group) : t('Standings'),
      columns: columnsFor(format),
      rows: [...standings.filter(row => row.group === group), ...awaited(seats)],
      size: 10,
    });
    const leads = onwardLines(onward, group).join(' ');
    if (leads) paper.note(leads);
  }
  paper.note(tableNote(table, format));
}
