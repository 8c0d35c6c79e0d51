import { onwardLines } from '@pelota/rules/competition/qualifying';
import { groupTitle, sourceTitle } from '@pelota/rules/competition/stageText';
import { bestPlacedNote, signed, tableNote } from '@pelota/rules/competition/tableText';
import { pointDifference, setDifference } from '@pelota/rules/competition/tiebreaks';
import { currentLanguage, ordinal, t, tn } from '@pelota/rules/language';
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
  width: 36,
  align: 'right',
  of: row => (row.teamId ? of(row) : ''),
  ...more,
});

/** With `perMatch`, the differences and the points are averages. */
function columnsFor(format, perMatch) {
  const share = (row, total) =>
    perMatch ? Math.round((100 * total) / (row.played || 1)) / 100 : total;
  const spell = number => String(number).replace('.', currentLanguage() === 'en' ? '.' : ',');
  const difference = of => row => spell(signed(share(row, of(row))));
  return [
    { width: 22, align: 'right', of: row => (row.played ? row.place : '–') },
    { of: nameOf, isBold: row => row.teamId },
    figure(t('P|played, in a table'), row => row.played),
    figure(t('W|won, in a table'), row => row.won),
    figure(t('L|lost, in a table'), row => row.lost),
    format.setsToWin > 1 && figure(t('SD|set difference, in a table'), difference(setDifference)),
    figure(t('PD|points difference, in a table'), difference(pointDifference)),
    figure(t('Pts|points, in a table'), row => spell(share(row, row.points)), {
      isBold: () => true,
    }),
  ].filter(Boolean);
}

const awaited = seats =>
  seats
    .filter(seat => !seat.teamId && !seat.bye)
    .map(({ source }) => ({ name: source ? sourceTitle(source) : t('To be decided') }));

/** The `teams` that stand in one `place` of their groups, in the order in which they go on. */
async function printBest(paper, { place, teams }, standings, format) {
  const rows = teams.map(({ teamId, rank }) => ({
    ...standings.find(row => row.teamId === teamId),
    place: rank,
  }));
  if (!rows.some(row => row.played)) return;
  const title = t('Best of those placed {{place}}', { place: ordinal(place) });
  await printGrid(paper, { title, columns: columnsFor(format, true), rows, size: 10 });
  paper.note(bestPlacedNote(format));
}

/** A stage's table for each group, with where it leads among the `onward` seats, and the rules of its order. */
export async function printTables(paper, { stage, standings, onward, table, format }) {
  for (const [index, seats] of stage.seats.entries()) {
    const group = index + 1;
    await printGrid(paper, {
      title: stage.seats.length > 1 ? groupTitle(group) : t('Standings'),
      columns: columnsFor(format),
      rows: [...standings.items.filter(row => row.group === group), ...awaited(seats)],
      size: 10,
    });
    const leads = onwardLines(onward, group).join(' ');
    if (leads) paper.note(leads);
  }
  paper.note(tableNote(table, format));
  for (const best of standings.best) await printBest(paper, best, standings.items, format);
}
