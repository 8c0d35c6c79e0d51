import { overlap } from '@pelota/rules/competition/calendar';
import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readAgain, useSend } from '../../api.js';

// not-a-message
const ENTER = 'Enter';

/** The match's officials with another main referee, or with none. */
const withMain = (officials, main, refereeId) => ({
  was: officials,
  referees: [
    ...(refereeId ? [{ refereeId, role: 'main' }] : []),
    ...officials
      .filter(each => each !== main && each.role !== 'delegate' && each.userId !== refereeId)
      .map(({ userId, role }) => ({ refereeId: userId, role })),
  ],
  delegateId: officials.find(({ role }) => role === 'delegate')?.userId ?? null,
});

/** Appoints a match's main referee as soon as one is chosen. `matches` tell who is busy. */
export function RefereeChoice({ match, matches, referees, onRefusal }) {
  const send = useSend();
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState(null);
  const [saved, setSaved] = useState(null);
  // Keys step through a closed list one name at a time, and each of those would be appointed and
  // told. So a choice by key waits for Enter, or for the focus to leave.
  const keys = useRef({ down: false, waiting: false });

  const officials = saved?.over === match.officials ? saved.items : match.officials;
  const main = officials.find(({ role }) => role === 'main');
  async function appoint(refereeId) {
    keys.current.waiting = false;
    onRefusal(null);
    try {
      const { items } = await send(`PUT /staff/matches/${match.id}/officials`, {
        ...withMain(officials, main, refereeId),
        scheduledAt: match.scheduledAt,
      });
      setSaved({ over: match.officials, items });
    } catch (refusal) {
      onRefusal({ match, message: refusal.message });
      setSaved(null);
      dispatch(readAgain());
    }
    setChosen(null);
  }
  function onChange({ target: { value } }) {
    setChosen(value);
    if (keys.current.down) keys.current.waiting = true;
    else appoint(value);
  }
  function settle() {
    keys.current.down = false;
    if (keys.current.waiting) appoint(chosen);
  }

  const busy = new Set(
    matches
      .filter(other => other !== match && other.booked && overlap(match, other))
      .flatMap(other => other.officials.map(official => official.userId)),
  );
  function titleOf({ id, fullName, daysOff }) {
    if (id === main?.userId) return fullName;
    if (daysOff.includes(match.day)) return t('{{fullName}} (unavailable)', { fullName });
    return busy.has(id) ? t('{{fullName}} (busy then)', { fullName }) : fullName;
  }
  const others = officials.filter(official => official !== main);
  return (
    <>
      <select
        aria-label={t('Referee of {{match}}', { match: matchName(match) })}
        value={chosen ?? main?.userId ?? ''}
        onChange={onChange}
        onKeyDown={({ key }) => (key === ENTER ? settle() : (keys.current.down = true))}
        onKeyUp={({ key }) => (key === ENTER ? settle() : (keys.current.down = false))}
        onPointerDown={() => (keys.current.down = false)}
        onBlur={settle}
      >
        <option value="">{match.teamsReport ? t('The teams report') : t('Nobody')}</option>
        {referees.map(referee => (
          <option key={referee.id} value={referee.id}>
            {titleOf(referee)}
          </option>
        ))}
      </select>
      {others.length > 0 && (
        <small className="quiet">
          {t('With {{list}}', { list: others.map(each => each.fullName).join(', ') })}
        </small>
      )}
    </>
  );
}
