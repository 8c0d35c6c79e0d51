import { prospectOf, seatsFrom } from '@pelota/rules/competition/qualifying';
import { runsBy } from '@pelota/rules/competition/tiebreaks';
import { useMemo } from 'react';
import { useList } from '../../api/hooks';
import { listRulings, listStandings } from './endpoints';

/**
 * A stage's standings or, with no `stage`, every team by how far it went. Gives the `read`, whose
 * items are a StandingsRow's props, the `seats` of later stages that the stage fills, and the
 * competition's `rulings`.
 */
export function useTable({ id, format }, stage, stages) {
  const read = useList(listStandings, { id, stageId: stage?.id });
  const { data: rows, firstPage } = read;
  const { data: rulings } = useList(listRulings, id);
  const seats = useMemo(
    () => (stage ? seatsFrom(stages, stage.id, rulings) : []),
    [stage, stages, rulings],
  );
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
          })),
      )
    );
  }, [format, rows, firstPage, seats, stage]);
  return { read: { ...read, data }, seats, rulings };
}
