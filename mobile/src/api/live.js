import { LIVE_MINUTES } from '@pelota/rules/match/live';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectLiveScore, selectLiveScores } from '../state/liveSlice';
import { WITH_SCREEN } from './follows';
import { usePoll } from './results';

const AGEING_MS = 5000;

/** A default, such as the round in play, as it was before any new result: none moves the reader on. */
export function useKeptPlace(place) {
  const [kept, setKept] = useState();
  usePoll(WITH_SCREEN, { skip: kept !== undefined, onAnswer: () => setKept(place) });
  return kept ?? place;
}

const ageOf = score => differenceInMinutes(Date.now(), score.updatedAt);

/** The ids of the matches being played, on a screen that follows all competitions. */
export const useLiveIds = () =>
  useSelector(
    state =>
      Object.values(selectLiveScores(state))
        .filter(score => score.state === 'playing' && ageOf(score) < LIVE_MINUTES)
        .map(score => score.matchId)
        .sort(),
    shallowEqual,
  );

/** Follows a match that may be in play. Gives its `state`, its unofficial `sets` and their age in `minutes`, or null. */
export function useLiveScore(match) {
  const { competitionId, status, scheduledAt, ending } = match;
  const score = useSelector(state => (ending ? undefined : selectLiveScore(state, match)));

  const mayMove =
    Boolean(score) || status === 'in_progress' || (status === 'scheduled' && isToday(scheduledAt));
  usePoll(competitionId, { skip: !mayMove || !competitionId });

  const [, setAge] = useState(0);
  useEffect(() => {
    const timer = score && setInterval(() => setAge(ageOf(score)), AGEING_MS);
    return () => clearInterval(timer);
  }, [score]);

  return score && ageOf(score) < LIVE_MINUTES
    ? { state: score.state, sets: score.sets, minutes: ageOf(score) }
    : null;
}
