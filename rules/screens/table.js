// What a table shows. `stage` is a stage of groups, or undefined for every team by how far it went.
import { moveOf } from '../competition/divisions.js';
import { isForTitle, onwardLines, prospectOf } from '../competition/qualifying.js';
import { stageFormat } from '../competition/stages.js';
import { groupTitle, sourceTitle } from '../competition/stageText.js';
import { runsBy } from '../competition/tiebreaks.js';
import { t } from '../language.js';
import { toneOf } from './tableRow.js';

/** A table of several stages shows sets if any of them is played in sets. */
export const tableFormat = (format, stage, stages) =>
  (stage ? [stage] : stages)
    .map(each => stageFormat(format, each))
    .sort((a, b) => b.setsToWin - a.setsToWin)[0] ?? format;

/** How many go up and down from the table on show. One that all teams start in, before play-offs, sends down only. */
export function movesFrom({ promoted, relegated } = {}, stage, stages) {
  if (!stage || stages.length === 1) return { promoted, relegated };
  const isRegular = stage.id === stages[0].id && stage.seats.length === 1;
  const endsHere = stages.slice(1).every(isForTitle);
  return isRegular && endsHere ? { relegated } : {};
}

export const showsChampion = ({ championName }, stage) =>
  Boolean(championName) && (!stage || isForTitle(stage));

/** The rulings that a table has footnotes for. `seats` are those of later stages that it fills. */
export function rulingsUnder(rulings, stage, seats) {
  const changesWhoIsThrough = ({ kind, stageId }) =>
    ['replacement', 'withdrawal'].includes(kind) && seats.some(seat => seat.stage.id === stageId);
  return rulings.filter(
    ruling =>
      ruling.kind !== 'result' &&
      (!stage || ruling.stageId === stage.id || changesWhoIsThrough(ruling)),
  );
}

/** An entry for each `row` of a `table`: its `index` among its group's `count`, and any `prospect` or `move`. */
export const markedRows = (table, { stage, seats, moves }) =>
  runsBy([...table.rows], (a, b) => (stage ? a.group - b.group : b.stillIn - a.stillIn)).flatMap(
    group =>
      group.map((row, index) => ({
        row,
        table,
        index,
        count: group.length,
        prospect: prospectOf(seats, row, group),
        move: moveOf(moves, row, stage ? group : table.rows),
      })),
  );

const rowLine = entry => ({ key: entry.row.teamId, entry });

function linesByProgress(entries) {
  const isOn = entries.some(({ row }) => row.stillIn);
  const titleLine = ({ row, count }) => ({
    key: `title-${row.stillIn}`,
    title: row.stillIn
      ? t('Still in ({{number}})|teams in a cup', { number: count })
      : t('Out ({{number}})|teams in a cup', { number: count }),
  });
  return entries.flatMap(entry =>
    isOn && !entry.index ? [titleLine(entry), rowLine(entry)] : [rowLine(entry)],
  );
}

/**
 * A table from top to bottom. Each line has a `key`, and is a group's `title`, an `entry` of
 * `markedRows`, an entrant still `awaited`, or where places lead `onward`, in a `tone`.
 */
export function tableLines(entries, stage, seats) {
  if (!stage) return linesByProgress(entries);
  return stage.seats.flatMap((own, index) => {
    const group = index + 1;
    return [
      ...(stage.seats.length > 1 ? [{ key: `title-${group}`, title: groupTitle(group) }] : []),
      ...entries.filter(({ row }) => row.group === group).map(rowLine),
      ...own
        .filter(seat => !seat.teamId && !seat.bye)
        .map(({ source }, seat) => ({
          key: `seat-${group}-${seat}`,
          awaited: source ? sourceTitle(source) : t('To be decided'),
        })),
      ...[...new Set(seats.map(seat => seat.stage))].flatMap(next =>
        onwardLines(
          seats.filter(seat => seat.stage === next),
          group,
        ).map(onward => ({
          key: `onward-${group}-${next.id}-${onward}`,
          onward,
          tone: toneOf(next),
        })),
      ),
    ];
  });
}
