import { createSlice, nanoid } from '@reduxjs/toolkit';
import { accountRead, selectFrontId } from './signInSlice';

const without = (list, id) => list.filter(each => each.id !== id);

const sentOf = ({ choices }, { endpointName }) =>
  choices.filter(choice => choice.sent && choice.read === endpointName);

/**
 * What people have asked for that outlasts the screen where they asked.
 *
 * - `choices`: each person's latest `value` for a `key` of the list that the endpoint `read` gives, with
 *   the `request` that sets it and its `subject` in words. One is `delayed` once a try has failed. Once
 *   `sent`, it stays until that list has been read again, so a screen never shows the older value.
 * - `failures`: each `{userId, subject, message}`, until its person has read it. With no `message`, no answer came.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { choices: [], failures: [] },
  reducers: {
    choiceMade: {
      prepare: choice => ({ payload: { ...choice, id: nanoid() } }),
      reducer(state, { payload: made }) {
        const isOther = choice => ['userId', 'read', 'key'].some(by => choice[by] !== made[by]);
        state.choices = [...state.choices.filter(isOther), made];
      },
    },
    choiceChanged(state, { payload: changes }) {
      Object.assign(state.choices.find(({ id }) => id === changes.id) ?? {}, changes);
    },
    choiceRefused(state, { payload: { id, message } }) {
      const { userId, subject } = state.choices.find(choice => choice.id === id) ?? {};
      if (userId) state.failures.push({ id, userId, subject, message });
      state.choices = without(state.choices, id);
    },
    writeFailed: {
      prepare: failure => ({ payload: { ...failure, id: nanoid() } }),
      reducer(state, { payload }) {
        state.failures.push(payload);
      },
    },
    failuresRead(state, { payload: userId }) {
      state.failures = state.failures.filter(failure => failure.userId !== userId);
    },
    outboxesEmptied(state, { payload: userIds }) {
      for (const list of ['choices', 'failures'])
        state[list] = state[list].filter(({ userId }) => !userIds.includes(userId));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountRead, (state, { payload: { userId, user } }) => {
        for (const each of [...state.choices, ...state.failures])
          if (each.userId === userId) each.userId = user.id;
      })
      .addCase('api/executeQuery/pending', (state, { meta }) => {
        for (const choice of sentOf(state, meta.arg)) choice.readId = meta.requestId;
      })
      .addCase('api/executeQuery/fulfilled', (state, { meta }) => {
        for (const { id, readId, userId } of sentOf(state, meta.arg))
          if (readId === meta.requestId && userId === meta.baseQueryMeta?.userId)
            state.choices = without(state.choices, id);
      }),
});

export const {
  choiceMade,
  choiceChanged,
  choiceRefused,
  writeFailed,
  failuresRead,
  outboxesEmptied,
} = outboxSlice.actions;

export const selectUnsentChoices = (state, userId) =>
  state.outbox.choices.filter(choice => choice.userId === userId && !choice.sent);

/** Those of the person in front, in one list. */
export const selectChoices = (state, read) =>
  state.outbox.choices.filter(
    choice => choice.userId === selectFrontId(state) && choice.read === read,
  );

export const selectFailures = state =>
  state.outbox.failures.filter(failure => failure.userId === selectFrontId(state));
