// How a screen in front takes in results.
import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { WITH_SCREEN } from './follows';
import { pollerOf } from './livePoller';

/** A personal reply is made for each caller, so a crowd spreads those reads over this many polls. */
const POLLS_A_PERSONAL_READ = 4;

/** Joins the poll, and calls `onAnswer(changedAt)` with the time when its last change was learned of. */
export function usePoll(competitionId, { skip = false, onAnswer } = {}) {
  const [store, navigation] = [useStore(), useContext(NavigationContext)];
  const latest = useRef();
  useEffect(() => {
    latest.current = onAnswer;
  });
  useEffect(() => {
    if (skip || !navigation) return undefined;
    return pollerOf(store)({ competitionId, navigation, onAnswer: at => latest.current?.(at) });
  }, [store, navigation, competitionId, skip]);
}

/** Whether a `LeaveGuard` on this screen is guarding something typed. */
function useHasUnsaved() {
  const [route, guards] = [useContext(NavigationRouteContext), useContext(PreventRemoveContext)];
  return Boolean(guards?.preventedRoutes[route?.key]?.preventRemove);
}

/** Makes a read again if it began before the last result. It waits for a form that is being filled in. */
export function useFollowedRead({ follows, isPersonal }, arg, data, query) {
  const { isUninitialized, startedTimeStamp: began, refetch } = query;
  const hasUnsaved = useHasUnsaved();
  const answers = useRef(0);
  const skip = isUninitialized || !follows;
  usePoll(skip ? WITH_SCREEN : follows(arg, data), {
    skip,
    onAnswer(changedAt) {
      const isDue = !isPersonal(arg) || answers.current++ % POLLS_A_PERSONAL_READ === 0;
      if (began < changedAt && isDue && !hasUnsaved) refetch();
    },
  });
}

/** Calls `catchUp` after each of a competition's results, for what does not come from a read. */
export function useAfterResults(competitionId, catchUp) {
  const seen = useRef();
  usePoll(competitionId, {
    onAnswer(changedAt) {
      if (seen.current !== changedAt) catchUp();
      seen.current = changedAt;
    },
  });
}
