import { createApi } from '@reduxjs/toolkit/query/react';
import { selectFrontId } from '../state/signInSlice';
import { callServer } from './http';

// not-a-message: a cache tag.
const EVERYTHING = ['Server'];

export const api = createApi({
  async baseQuery(request, store) {
    const userId = selectFrontId(store.getState());
    return { ...(await callServer(store, request)), meta: { userId } };
  },
  tagTypes: EVERYTHING,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

const toRequest = target => (typeof target === 'string' ? { url: target } : target);

/** A GET, for `useRead`. `target(arg)` gives a path or `{url, params}`. */
export const read = target => build =>
  build.query({ query: arg => toRequest(target(arg)), providesTags: EVERYTHING });

/** A GET of a list that comes in pages, for `useList`. */
export const list = target => build =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
    query({ queryArg, pageParam }) {
      const { url, params } = toRequest(target(queryArg));
      return { url, params: { ...params, cursor: pageParam } };
    },
    providesTags: EVERYTHING,
  });

/**
 * A change, for `useWrite`, whose argument's `body` is sent. Afterwards, and after a 409 that shows
 * the screen to be behind, every open read is made again.
 */
export const write = (method, path) => build =>
  build.mutation({
    query: arg => ({ method, url: path(arg), data: arg?.body ?? {} }),
    invalidatesTags: (_, error) => (!error || error.status === 409 ? EVERYTHING : []),
  });

/** Adds a feature's endpoints, and gives them by name. */
export function defineEndpoints(definitions) {
  const entries = Object.entries(definitions);
  return api.injectEndpoints({
    endpoints: build => Object.fromEntries(entries.map(([name, define]) => [name, define(build)])),
  }).endpoints;
}

/** The action that makes every open read again. */
export const readAllAgain = () => api.util.invalidateTags(EVERYTHING);
