import { idempotencyKeys } from '@pelota/rules/idempotency';
import { currentLanguage, messages } from '@pelota/rules/language';
import { fileNameIn } from '@pelota/rules/text/fileNames';
import { isPlainObject, nanoid } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import axios from 'axios';
import { useEffect } from 'react';
import { tokenChanged } from './tokenSlice.js';

const EVERYTHING = ['server'];
const UNREACHABLE = messages({
  message: 'The server cannot be reached. Check the connection and try again.',
});

const http = axios.create({ timeout: 60000 });

async function callServer(request, { getState, dispatch }) {
  const { token } = getState();
  try {
    const { data, headers } = await http.request({
      ...request,
      headers: {
        ...request.headers,
        'Accept-Language': currentLanguage(),
        Authorization: token && `Bearer ${token}`,
      },
    });
    return {
      data:
        data instanceof Blob
          ? new File([data], fileNameIn(headers) ?? '', { type: data.type })
          : data,
    };
  } catch ({ response }) {
    const refusal =
      response?.data?.type === 'application/json'
        ? JSON.parse(await response.data.text())
        : response?.data;
    if (refusal?.code === 'sign_in_needed' && token) dispatch(tokenChanged(''));
    return { error: refusal?.code ? refusal : UNREACHABLE };
  }
}

const withKey = idempotencyKeys(nanoid);

// A file goes without a key: one cannot be told from another here, and importing twice adds nobody.
const baseQuery = (request, store) =>
  isPlainObject(request.data)
    ? withKey(request, key =>
        callServer({ ...request, headers: { ...request.headers, ...key } }, store),
      )
    : callServer(request, store);

export const api = createApi({
  baseQuery,
  tagTypes: EVERYTHING,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    read: build.query({ query: request => request, providesTags: EVERYTHING }),
    list: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
      query: ({ queryArg: { url, params }, pageParam }) => ({
        url,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: EVERYTHING,
    }),
    send: build.mutation({
      query: request => request,
      invalidatesTags: (_, error, { method, url }) =>
        error || method === 'GET' || url.endsWith('/preview') ? [] : EVERYTHING,
    }),
  }),
});

/** What `url` gives. A preview is read with a `request` of its own `method` and `data`. */
export function useRead(url, { request, ...options } = {}) {
  const { currentData, error, refetch } = api.useReadQuery({ url, ...request }, options);
  return { data: currentData, error, refetch };
}

const itemsOf = pages => pages.flatMap(page => page.items);

/** A list's items so far, and `more()` while there are others. With `whole`, it fetches them all. */
export function useList(url, params, { whole = false, join = itemsOf, ...options } = {}) {
  const { currentData, error, refetch, hasNextPage, isFetching, fetchNextPage } =
    api.useListInfiniteQuery({ url, params }, options);
  useEffect(() => {
    if (whole && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [whole, hasNextPage, isFetching, error, fetchNextPage]);
  const data = whole && hasNextPage ? undefined : currentData && join(currentData.pages);
  return { data, error, refetch, more: hasNextPage ? fetchNextPage : null };
}

/** Gives `send("POST /path", body, more)`, which throws the server's refusal. */
export function useSend() {
  const [trigger] = api.useSendMutation();
  return (route, data = {}, more = {}) => {
    const [method, url] = route.split(' ');
    return trigger({ method, url, data, ...more }).unwrap();
  };
}

/** The action that reads again all that is on the page. */
export const readAgain = () => api.util.invalidateTags(EVERYTHING);

/** Every item of a list route, through the `send` of `useSend`. */
export async function fetchWholeList(send, url, params) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await send(`GET ${url}`, null, { params: { ...params, cursor } });
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}
