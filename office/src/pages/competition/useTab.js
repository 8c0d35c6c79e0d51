import { useEffect, useEffectEvent } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { useSend } from '../../api.js';
import { toTab } from '../../components/Tabs.jsx';

/** The tab with the next thing to do. It is never judged from the cache, which may be behind. */
async function fetchNextTab(send, id) {
  const [competition, heldUp] = await Promise.all(
    [`/competitions/${id}`, '/staff/held-up'].map(url => send(`GET ${url}`, null)),
  );
  const { teamCount, matchCount, finished } = competition;
  if (!matchCount) return teamCount < 2 ? 'teams' : 'matches';
  return finished || heldUp.items.some(row => row.competitionId === id) ? 'stages' : 'matches';
}

/**
 * Which of the tabs' `names` the address has. An address with none is given the next thing to do, once,
 * so that no later change moves the page.
 */
export function useTab(competitionId, names) {
  const asked = useSearchParams()[0].get('tab');
  const tab = names.includes(asked) ? asked : null;
  const [send, navigate] = [useSend(), useNavigate()];
  const choose = useEffectEvent(id => fetchNextTab(send, id).catch(() => 'matches'));
  const open = useEffectEvent(name => navigate(toTab(name), { replace: true }));
  useEffect(() => {
    let isWanted = !tab;
    if (isWanted) choose(competitionId).then(name => isWanted && open(name));
    return () => (isWanted = false);
  }, [competitionId, tab]);
  return tab;
}
