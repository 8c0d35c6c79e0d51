import { createSlice, original } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { signedOut } from './signInSlice';

/** In bytes. Android fails to load a stored value of about 2 MB. */
const CACHE_SIZE = 800000;

/** The most bytes that a value takes once stored, which is as JSON within JSON. */
const storedSize = value => JSON.stringify(JSON.stringify(value)).replace(/[^ -~]/g, '...').length;

const keyOf = (endpointName, queryArgs) => defaultSerializeQueryArgs({ endpointName, queryArgs });

/** The latest reads, for showing offline: a list of `{key, data, at, size}`, newest first. */
export const savedReadsSlice = createSlice({
  name: 'savedReads',
  initialState: { entries: [] },
  reducers: { readsForgotten: () => ({ entries: [] }) },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => ({ entries: [] }))
      .addCase('api/executeQuery/fulfilled', (state, { payload: data, meta }) => {
        const { endpointName, originalArgs } = meta.arg;
        if (typeof originalArgs?.search === 'string') return state;
        const key = keyOf(endpointName, originalArgs);
        const entry = { key, data, at: meta.fulfilledTimeStamp };
        const size = storedSize(entry);
        const older = original(state).entries.filter(each => each.key !== key);
        const all = size > CACHE_SIZE / 2 ? older : [{ ...entry, size }, ...older];
        let room = CACHE_SIZE;
        return { entries: all.filter(each => (room -= each.size) >= 0) };
      }),
  selectors: {
    selectSavedRead(state, endpointName, arg) {
      const key = keyOf(endpointName, arg);
      return state.entries.find(entry => entry.key === key);
    },
  },
});

export const { readsForgotten } = savedReadsSlice.actions;
export const { selectSavedRead } = savedReadsSlice.selectors;

/** A damaged cache is dropped, since all of it can be fetched again. */
export const dropIfDamaged = async stored =>
  Array.isArray(stored?.entries) &&
  stored.entries.every(entry => entry?.key && entry.data && entry.size)
    ? stored
    : undefined;
