import { LIVE_MINUTES } from '@pelota/rules/match/live';
import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectLiveScore, selectLiveScores } from '../state/liveSlice';
import { createLivePoller } from './livePoller';
import { addScreenRead, readScreenAgain } from './screenReads';

const AGEING_MS = 5000;

const pollers = new WeakMap();

function follow(store, follower) {
  if (!pollers.has(store)) pollers.set(store, createLivePoller(store));
  return pollers.get(store)(follower);
}

/**
 * Keeps a screen up with one competition, or with all, while it is in front. After a result its reads
 * are made again: all of them, or `only` the one given.
 */
export function useNewResults(competitionId, { skip = false, only } = {}) {
  const [store, navigation] = [useStore(), useNavigation()];
  const chosen = useRef();
  useEffect(() => {
    chosen.current = only;
  });
  useEffect(() => {
    const onResults = () =>
      chosen.current ? chosen.current.refetch() : readScreenAgain(navigation);
    return skip ? undefined : follow(store, { competitionId, navigation, onResults });
  }, [store, navigation, competitionId, skip]);
}

/** A default, such as the round in play, as it was before any new result: none moves the reader on. */
export function useKeptPlace(place) {
  const navigation = useNavigation();
  const [kept, setKept] = useState();
  useEffect(
    () => addScreenRead(navigation, () => setKept(first => first ?? place)),
    [navigation, place],
  );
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
  const [store, navigation] = [useStore(), useNavigation()];
  const { competitionId, status, scheduledAt, ending } = match;
  const score = useSelector(state => (ending ? undefined : selectLiveScore(state, match)));

  const mayMove =
    Boolean(score) || status === 'in_progress' || (status === 'scheduled' && isToday(scheduledAt));
  useEffect(
    () => (mayMove && competitionId ? follow(store, { competitionId, navigation }) : undefined),
    [store, navigation, competitionId, mayMove],
  );

  // A score that goes has most likely been signed, and the screen does not know yet.
  const wasLive = useRef(false);
  useEffect(() => {
    if (wasLive.current && !score && !ending && navigation.isFocused()) readScreenAgain(navigation);
    wasLive.current = Boolean(score);
  }, [score, ending, navigation]);

  const [, setAge] = useState(0);
  useEffect(() => {
    const timer = score && setInterval(() => setAge(ageOf(score)), AGEING_MS);
    return () => clearInterval(timer);
  }, [score]);

  return score && ageOf(score) < LIVE_MINUTES
    ? { state: score.state, sets: score.sets, minutes: ageOf(score) }
    : null;
}
