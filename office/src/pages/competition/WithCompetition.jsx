import { useList, useRead } from '../../api.js';
import { Loaded } from '../../components/Loaded.jsx';

/** Renders `children({competition, teams, stages})` once all three are read. */
export function WithCompetition({ id, children }) {
  const url = `/competitions/${encodeURIComponent(id)}`;
  const reads = [useRead(url), useList(`${url}/teams`), useList(`${url}/stages`)];
  const [competition, teams, stages] = reads.map(read => read.data);
  const together = {
    data: competition && teams && stages && { competition, teams, stages },
    error: reads.find(read => read.error)?.error,
    refetch: () => reads.forEach(read => read.refetch()),
  };
  return <Loaded read={together}>{children}</Loaded>;
}
