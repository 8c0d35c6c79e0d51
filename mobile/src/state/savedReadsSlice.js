import { createSlice, original } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { peopleChanged, selectFrontId } from './signInSlice';

/** In bytes. Android fails to load a stored value of about 2 MB. */
const CACHE_SIZE = 800000;

/** The most bytes that a value takes once stored, which is as JSON within JSON. */
const storedSize = value => JSON.stringify(JSON.stringify(value)).replace(/[^ -~]/g, '...').length;

const keyOf = (endpointName, queryArgs) => defaultSerializeQueryArgs({ endpointName, queryArgs });

/** Makes room by dropping the oldest reads of whoever has most, so that nobody's browsing empties another's. */
function fitted(entries) {
  const held = {};
  for (const { userId, size } of entries) held[userId] = (held[userId] ?? 0) + size;
  const sizes = Object.values(held);
  if (sizes.reduce((sum, size) => sum + size, 0) <= CACHE_SIZE) return entries;
  const oldest = entries.filter(({ userId }) => held[userId] === Math.max(...sizes)).pop();
  return fitted(entries.filter(entry => entry !== oldest));
}

const isRead = (userId, key) => entry => entry.userId === userId && entry.key === key;

/**
 * The latest reads, for showing offline: a list of `{userId, key, data, at, size}`, newest first.
 * A guest's `userId` is null.
 */
export const savedReadsSlice = createSlice({
  name: 'savedReads',
  initialState: { entries: [] },
  reducers: { readsForgotten: () => ({ entries: [] }) },
  extraReducers: builder =>
    builder
      .addCase(peopleChanged, (state, { payload: { stayed } }) => ({
        entries: original(state).entries.filter(({ userId }) => stayed.includes(userId)),
      }))
      .addCase('api/executeQuery/fulfilled', (state, { payload: data, meta }) => {
        const { endpointName, originalArgs } = meta.arg;
        if (typeof originalArgs?.search === 'string' || !meta.baseQueryMeta) return state;
        const { userId } = meta.baseQueryMeta;
        const key = keyOf(endpointName, originalArgs);
        const entry = { userId, key, data, at: meta.fulfilledTimeStamp };
        const size = storedSize(entry);
        const older = original(state).entries.filter(each => !isRead(userId, key)(each));
        return { entries: fitted(size > CACHE_SIZE / 2 ? older : [{ ...entry, size }, ...older]) };
      }),
});

export const { readsForgotten } = savedReadsSlice.actions;

/** The saved copy of a read that the person in front has made. */
export const selectSavedRead = (state, endpointName, arg) =>
  state.savedReads.entries.find(isRead(selectFrontId(state), keyOf(endpointName, arg)));

/** A damaged cache is dropped, since all of it can be fetched again. */
export const dropIfDamaged = stored =>
  Array.isArray(stored?.entries) &&
  stored.entries.every(entry => entry?.key && entry.data && entry.size)
    ? stored
    : undefined;
