import { seatsFrom } from '@pelota/rules/competition/qualifying';
import { markedRows, movesFrom, tableFormat } from '@pelota/rules/screens/table';
import { useMemo } from 'react';
import { useList } from '../../api/hooks';
import { listRulings, listStandings } from './endpoints';

/**
 * A stage's standings or, with no `stage`, every team by how far it went. Gives the `read`, whose
 * items are a StandingsRow's props, the `seats` of later stages that the stage fills, how the `best`
 * of a place rank for them, the table's `format` and `moves`, and the competition's `rulings`.
 */
export function useTable({ id, format: usual, table: rules }, stage, stages) {
  const format = useMemo(() => tableFormat(usual, stage, stages), [usual, stage, stages]);
  const read = useList(listStandings, { id, stageId: stage?.id });
  const { data: rows, firstPage } = read;
  const { data: rulings } = useList(listRulings, id);
  const seats = useMemo(
    () => (stage ? seatsFrom(stages, stage.id, rulings) : []),
    [stage, stages, rulings],
  );
  const moves = useMemo(() => movesFrom(rules, stage, stages), [rules, stage, stages]);
  const data = useMemo(
    () =>
      rows && markedRows({ format, rows, ties: firstPage?.ties ?? [] }, { stage, seats, moves }),
    [format, rows, firstPage, seats, stage, moves],
  );
  return { read: { ...read, data }, seats, best: firstPage?.best ?? [], format, moves, rulings };
}
