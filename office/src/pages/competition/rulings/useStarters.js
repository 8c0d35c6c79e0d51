import { SIDES } from '@pelota/rules/match/formats';
import { namesFrom } from '@pelota/rules/report/reportText';
import { ofTeam } from '@pelota/rules/report/starters';
import { useEffect, useRef, useState } from 'react';
import { useSend } from '../../../api.js';

async function fetchStarters(send, matchId) {
  const [{ report, players }, match] = await Promise.all(
    [`/reports/${matchId}/sheet`, `/matches/${matchId}`].map(url => send(`GET ${url}`, null)),
  );
  const nameOf = namesFrom([...match.players, ...players]);
  function startersOf(teamId) {
    const credited = ofTeam(match.players, teamId);
    const starters = credited.length ? credited : ofTeam(report.starters, teamId);
    return starters.map(({ userId }) => ({ userId, fullName: nameOf(userId) }));
  }
  return Object.fromEntries(SIDES.map(side => [side, startersOf(match[`${side}TeamId`])]));
}

/**
 * A read of each side's players: those credited with the match or, with none, those whom its report
 * begins with. It is never cached, since a form that began from an older copy would store that.
 */
export function useStarters({ id }) {
  const send = useRef(useSend());
  const [read, setRead] = useState({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    fetchStarters(send.current, id).then(
      data => setRead({ data }),
      error => setRead({ error }),
    );
  }, [id, attempt]);
  return { ...read, refetch: () => setAttempt(attempt + 1) };
}
