import { prospectOf, seatsFrom } from '@pelota/rules/competition/qualifying';
import { stageFormat } from '@pelota/rules/competition/stages';
import { runsBy } from '@pelota/rules/competition/tiebreaks';
import { useMemo } from 'react';
import { useList } from '../../api/hooks';
import { listRulings, listStandings } from './endpoints';

/** A table of several stages shows sets if any of them is played in sets. */
const formatOver = (format, stages) =>
  stages.map(stage => stageFormat(format, stage)).sort((a, b) => b.setsToWin - a.setsToWin)[0] ??
  format;

/**
 * A stage's standings or, with no `stage`, every team by how far it went. Gives the `read`, whose
 * items are a StandingsRow's props, the `seats` of later stages that the stage fills, how the `best`
 * of a place rank for them, the table's `format`, and the competition's `rulings`.
 */
export function useTable({ id, format: usual }, stage, stages) {
  const format = useMemo(() => formatOver(usual, stage ? [stage] : stages), [usual, stage, stages]);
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
  return { read: { ...read, data }, seats, best: firstPage?.best ?? [], format, rulings };
}
