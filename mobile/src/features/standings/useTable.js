import { moveOf } from '@pelota/rules/competition/divisions';
import { isForTitle, prospectOf, seatsFrom } from '@pelota/rules/competition/qualifying';
import { stageFormat } from '@pelota/rules/competition/stages';
import { runsBy } from '@pelota/rules/competition/tiebreaks';
import { useMemo } from 'react';
import { useList } from '../../api/hooks';
import { listRulings, listStandings } from './endpoints';

/** A table of several stages shows sets if any of them is played in sets. */
const formatOver = (format, stages) =>
  stages.map(stage => stageFormat(format, stage)).sort((a, b) => b.setsToWin - a.setsToWin)[0] ??
  format;

/** How many go up and down from the table on show. One that all teams start in, before play-offs, sends down only. */
function movesFrom({ promoted, relegated } = {}, stage, stages) {
  if (!stage || stages.length === 1) return { promoted, relegated };
  const isRegular = stage.id === stages[0].id && stage.seats.length === 1;
  const endsHere = stages.slice(1).every(isForTitle);
  return isRegular && endsHere ? { relegated } : {};
}

/**
 * A stage's standings or, with no `stage`, every team by how far it went. Gives the `read`, whose
 * items are a StandingsRow's props, the `seats` of later stages that the stage fills, how the `best`
 * of a place rank for them, the table's `format` and `moves`, and the competition's `rulings`.
 */
export function useTable({ id, format: usual, table: rules }, stage, stages) {
  const format = useMemo(() => formatOver(usual, stage ? [stage] : stages), [usual, stage, stages]);
  const read = useList(listStandings, { id, stageId: stage?.id });
  const { data: rows, firstPage } = read;
  const { data: rulings } = useList(listRulings, id);
  const seats = useMemo(
    () => (stage ? seatsFrom(stages, stage.id, rulings) : []),
    [stage, stages, rulings],
  );
  const moves = useMemo(() => movesFrom(rules, stage, stages), [rules, stage, stages]);
  const data = useMemo(() => {
    const table = { format, rows, ties: firstPage?.ties ?? [] };
    return (
      rows &&
      runsBy([...rows], (a, b) => (stage ? a.group - b.group : b.stillIn - a.stillIn)).flatMap(
        group =>
          group.map((row, index) => ({
            row,
            table,
            index,
            count: group.length,
            prospect: prospectOf(seats, row, group),
            move: moveOf(moves, row, stage ? group : rows),
          })),
      )
    );
  }, [format, rows, firstPage, seats, stage, moves]);
  return { read: { ...read, data }, seats, best: firstPage?.best ?? [], format, moves, rulings };
}
