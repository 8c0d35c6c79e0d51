import { createApi } from '@reduxjs/toolkit/query/react';
import { selectFrontId } from '../state/signInSlice';
import { namedOrAll } from './follows';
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

const following = (target, { follows = namedOrAll } = {}) => ({
  follows,
  isPersonal: arg => toRequest(target(arg)).url.startsWith('/me/'),
});

/**
 * A GET, for `useRead`. `target(arg)` gives a path or `{url, params}`. It is made again after any
 * result, unless `options` from `follows.js` say otherwise.
 */
export const read = (target, options) => ({
  ...following(target, options),
  define: build => build.query({ query: arg => toRequest(target(arg)), providesTags: EVERYTHING }),
});

/** The same for a list that comes in pages, for `useList`. */
export const list = (target, options) => ({
  ...following(target, options),
  define: build =>
    build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
      query({ queryArg, pageParam }) {
        const { url, params } = toRequest(target(queryArg));
        return { url, params: { ...params, cursor: pageParam } };
      },
      providesTags: EVERYTHING,
    }),
});

/**
 * A change, for `useWrite`, whose argument's `body` is sent. Afterwards, and after a 409 that shows
 * the screen to be behind, every open read is made again.
 */
export const write = (method, path) => ({
  define: build =>
    build.mutation({
      query: arg => ({ method, url: path(arg), data: arg?.body ?? {} }),
      invalidatesTags: (_, error) => (!error || error.status === 409 ? EVERYTHING : []),
    }),
});

/** Adds a feature's endpoints, and gives them by name. */
export function defineEndpoints(definitions) {
  const byName = make =>
    Object.fromEntries(Object.entries(definitions).map(([name, each]) => [name, make(each, name)]));
  const { endpoints } = api.injectEndpoints({
    endpoints: build => byName(({ define }) => define(build)),
  });
  return byName(({ follows, isPersonal }, name) => ({ ...endpoints[name], follows, isPersonal }));
}

/** The action that makes every open read again. */
export const readAllAgain = () => api.util.invalidateTags(EVERYTHING);
