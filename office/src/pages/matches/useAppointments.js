import { useRef, useState } from 'react';
import { useSend } from '../../api.js';

export const mainOf = match => match.officials.find(({ role }) => role === 'main');

/**
 * Gives `appoint(matches, refereeId)`, `refereeIdOf(match)`, and any `refusal` with `dismiss()`. Choices
 * are sent one after another and shown at once, so a second one can correct a first that is still on
 * its way.
 */
export function useAppointments(readAgain) {
  const send = useSend();
  const queue = useRef(Promise.resolve());
  const [choices, setChoices] = useState([]);
  const [refusal, setRefusal] = useState(null);

  function refereeIdOf(match) {
    const choice = choices.findLast(({ matches }) => matches.some(({ id }) => id === match.id));
    return choice ? choice.refereeId : (mainOf(match)?.userId ?? null);
  }

  function appoint(matches, refereeId) {
    const choice = {
      refereeId,
      matches: matches.map(match => {
        const { id, scheduledAt, venue, state } = match;
        return { id, scheduledAt, venue, state, refereeId: refereeIdOf(match) };
      }),
    };
    setRefusal(null);
    setChoices(all => [...all, choice]);
    queue.current = queue.current
      .then(() => send('PUT /staff/matches/main-referee', choice))
      .catch(({ message }) => setRefusal({ matches, message }))
      .then(readAgain)
      // The page may have been left meanwhile.
      .catch(() => {})
      .then(() => setChoices(all => all.filter(each => each !== choice)));
  }
  return { appoint, refereeIdOf, refusal, dismiss: () => setRefusal(null) };
}
