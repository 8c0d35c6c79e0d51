import { createAction, createSlice } from '@reduxjs/toolkit';

/** An erasing that went unanswered may still be at work on the server for this long. */
const ERASING_MS = 60000;

const personIn = ({ people }, userId) => people.find(({ user }) => user.id === userId);

function bringToFront(state, userId, route = '/') {
  state.frontId = userId;
  state.opening = { count: state.opening.count + 1, route };
}

/** A sign-in shares its end with the others of its link, so one that is replaced lasts until the sign-out. */
function hold(state, { token, user, taskCount }) {
  const person = personIn(state, user.id);
  if (!person) return state.people.push({ token, user, taskCount });
  state.replacedTokens.push(person.token);
  return Object.assign(person, { token, user, fromOlderLink: false });
}

function signEveryoneOut(state) {
  state.tokensToEnd.push(...state.people.map(({ token }) => token), ...state.replacedTokens);
  Object.assign(state, { people: [], frontId: null, replacedTokens: [] });
}

function drop(state, person) {
  const { id, fullName } = person.user;
  state.people = state.people.filter(each => each !== person);
  const [next] = state.people;
  const endedBefore = state.outcome?.fullNames ?? [];
  if (person.erasingAt) state.outcome = { kind: 'erased', fullName: next && fullName };
  else if (next || endedBefore.length)
    state.outcome = { kind: 'ended', fullNames: [...endedBefore, fullName] };
  if (id !== state.frontId) return;
  if (!next) return signEveryoneOut(state);
  bringToFront(state, next.user.id);
}

/**
 * - `people`: everyone at the address, each as `{token, user, taskCount}`. One is `fromOlderLink` until
 *   the latest link has given them a token, and has an `erasingAt` until their erasing's fate is known.
 * - `opening`: the `route` that the screens start afresh at, each time that its `count` rises
 * - `outcome`: what became of someone's account or sign-in, until the user has read it
 * - `tokensToEnd`: those of past sign-ins, until the server has been told
 */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState: {
    people: [],
    frontId: null,
    opening: { count: 0 },
    outcome: null,
    replacedTokens: [],
    tokensToEnd: [],
  },
  reducers: {
    signedIn(state, { payload }) {
      if (state.people.some(({ user }) => user.email !== payload.user.email))
        signEveryoneOut(state);
      for (const person of state.people) person.fromOlderLink = true;
      hold(state, payload);
      state.outcome = null;
      bringToFront(state, payload.user.id);
    },
    signedOut: signEveryoneOut,
    personJoined(state, { payload }) {
      hold(state, payload);
    },
    switchedTo(state, { payload: { userId, route } }) {
      if (personIn(state, userId)) bringToFront(state, userId, route);
    },
    /** The account may have another id than before, if staff have merged it into another record. */
    accountRead(state, { payload: { userId, user, at } }) {
      const person = personIn(state, userId);
      if (!person) return;
      state.people = state.people.filter(each => each === person || each.user.id !== user.id);
      person.user = user;
      if (at - person.erasingAt > ERASING_MS) person.erasingAt = undefined;
      if (state.frontId === userId) state.frontId = user.id;
    },
    familyRead(state, { payload: listed }) {
      for (const person of [...state.people]) {
        const { taskCount, ...user } = listed.find(({ id }) => id === person.user.id) ?? {};
        if (user.id) Object.assign(person, { user, taskCount });
        else drop(state, person);
      }
    },
    /** Someone at the back whose token is from an older link is about to be given another. */
    tokenRefused(state, { payload: token }) {
      const person = state.people.find(each => each.token === token);
      if (person && (!person.fromOlderLink || person.user.id === state.frontId))
        drop(state, person);
    },
    erasingChanged(state, { payload: { userId, erasingAt } }) {
      Object.assign(personIn(state, userId) ?? {}, { erasingAt });
    },
    personErased(state, { payload: userId }) {
      if (personIn(state, userId)) drop(state, personIn(state, userId));
    },
    outcomeChanged(state, { payload }) {
      state.outcome = payload;
    },
    tokenEnded(state, { payload: ended }) {
      state.tokensToEnd = state.tokensToEnd.filter(token => token !== ended);
    },
  },
  selectors: {
    selectPeople: state => state.people,
    selectPerson: personIn,
    selectFrontId: state => state.frontId,
    selectUser: state => personIn(state, state.frontId)?.user ?? null,
    selectIsFamily: state => state.people.length > 1,
    selectOpening: state => state.opening,
    selectOutcome: state => state.outcome,
    selectTokensToEnd: state => state.tokensToEnd,
  },
});

export const {
  signedIn,
  signedOut,
  personJoined,
  switchedTo,
  accountRead,
  familyRead,
  tokenRefused,
  erasingChanged,
  personErased,
  outcomeChanged,
  tokenEnded,
} = signInSlice.actions;

export const {
  selectPeople,
  selectPerson,
  selectFrontId,
  selectUser,
  selectIsFamily,
  selectOpening,
  selectOutcome,
  selectTokensToEnd,
} = signInSlice.selectors;

/** Follows each change of who is signed in, with the ids of those who `came`, `stayed` and `left`. */
export const peopleChanged = createAction('signIn/peopleChanged');
