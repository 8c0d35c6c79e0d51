import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectOnline } from '../state/deviceSlice';
import { writeFailed } from '../state/outboxSlice';
import { selectSavedRead } from '../state/savedReadsSlice';
import { selectFrontId } from '../state/signInSlice';
import { useToday } from '../utils/useToday';
import { isUnanswered } from './http';
import { useFollowedRead } from './results';

const RETRY_MS = 15000;

/** Reads again when its screen comes back into view, and now and then while the server is silent. */
function useRefetching({ refetch, isUninitialized }, unanswered) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isUninitialized || !navigation) return undefined;
    return navigation.addListener('focus', () => refetch());
  }, [navigation, refetch, isUninitialized]);
  useEffect(() => {
    const retry = () => (navigation?.isFocused() ?? true) && refetch();
    const timer = unanswered ? setInterval(retry, RETRY_MS) : undefined;
    return () => clearInterval(timer);
  }, [navigation, unanswered, refetch]);
}

/**
 * An endpoint's `data`: the server's, or until it answers the copy saved on the device. `copyFrom`
 * is the time of that copy when the server cannot be reached. `error` is set when there is no data.
 */
export function useRead(endpoint, arg, { skip = false } = {}) {
  const useEndpoint = endpoint.useInfiniteQuery ?? endpoint.useQuery;
  const query = useEndpoint(arg, { skip });
  const saved = useSelector(state =>
    skip ? undefined : selectSavedRead(state, endpoint.name, arg),
  );
  const online = useSelector(selectOnline);
  // Whatever shows a read may say "Today" of it.
  useToday();

  const { error } = query;
  const unanswered = isUnanswered(error);
  useRefetching(query, unanswered);

  const data = error && !unanswered ? undefined : (query.currentData ?? saved?.data);
  useFollowedRead(endpoint, arg, data, query);
  return {
    data,
    error: data ? undefined : error,
    copyFrom: data && (unanswered || !online) ? (query.fulfilledTimeStamp ?? saved?.at) : undefined,
    refetch: query.refetch,
    loadMore: query.hasNextPage && !query.isFetching ? query.fetchNextPage : undefined,
  };
}

/** A paged list, whose `data` is the items so far. With `whole`, it fetches every page. */
export function useList(endpoint, arg, { whole = false, ...options } = {}) {
  const read = useRead(endpoint, arg, options);
  const { data, loadMore, copyFrom } = read;
  useEffect(() => {
    if (whole && !copyFrom) loadMore?.();
  }, [whole, loadMore, copyFrom]);
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  return { ...read, data: items, firstPage: data?.pages[0] };
}

/** Gives a function that says whether the component is still in the user's sight. */
function useInSight() {
  const navigation = useContext(NavigationContext);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return () => mounted.current && (navigation?.isFocused() ?? true);
}

/**
 * `send(arg)` gives the server's answer, or undefined with the reason in `error`. If the user has gone
 * elsewhere by then, they are told there that the `subject` failed.
 */
export function useWrite(endpoint, subject) {
  const [store, isInSight] = [useStore(), useInSight()];
  const [trigger, { isLoading, error, isSuccess, reset }] = endpoint.useMutation();
  async function send(arg) {
    const userId = selectFrontId(store.getState());
    const { data, error: failure } = await trigger(arg);
    if (failure && !isInSight())
      store.dispatch(
        writeFailed({ userId, subject, message: failure.status ? failure.message : null }),
      );
    return data;
  }
  return {
    send,
    busy: isLoading,
    done: isSuccess,
    error,
    reset,
  };
}
