import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectAwake } from '../state/deviceSlice';
import {
  choiceChanged,
  choiceMade,
  choiceRefused,
  selectChoices,
  selectUnsentChoices,
} from '../state/outboxSlice';
import { selectFrontId, selectPeople } from '../state/signInSlice';
import { callServer, isUnanswered } from './http';
import { readAllAgain } from '.';

const [FIRST_WAIT_MS, LONGEST_WAIT_MS] = [2000, 60000];

/**
 * For switches over the list that `endpoint` reads. `choose({key, value, subject, request})` shows at once
 * among the `choices`, and is kept on the phone until the server answers. Its request must be safe to repeat.
 */
export function useChoices({ name: read }) {
  const dispatch = useDispatch();
  const userId = useSelector(selectFrontId);
  return {
    choices: useSelector(state => selectChoices(state, read), shallowEqual),
    choose: choice => dispatch(choiceMade({ ...choice, userId, read })),
  };
}

/** Sends the choices of everyone on the phone, in order and each as its person. Gives the function that stops it. */
export function sendChoices(store) {
  const { dispatch, getState } = store;
  const unsent = () =>
    selectPeople(getState()).flatMap(({ user }) => selectUnsentChoices(getState(), user.id));
  const tried = new Set();
  let [sending, stopped, awake, wait] = [false, false, true, FIRST_WAIT_MS];
  let timer;

  async function send({ id, userId, request }) {
    const { error } = await callServer(store, { ...request, as: userId });
    if (!error) {
      dispatch(choiceChanged({ id, sent: true }));
      dispatch(readAllAgain());
    } else if (isUnanswered(error) || error.status === 401) {
      dispatch(choiceChanged({ id, delayed: true }));
    } else {
      dispatch(choiceRefused({ id, message: error.message }));
    }
  }

  async function sendUntried() {
    const next = () => !stopped && unsent().find(({ id }) => !tried.has(id));
    if (sending || !next()) return;
    sending = true;
    for (let choice = next(); choice; choice = next()) {
      tried.add(choice.id);
      await send(choice);
    }
    sending = false;
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(tryAgain, wait);
    wait = unsent().length ? Math.min(2 * wait, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
  }

  function tryAgain() {
    tried.clear();
    sendUntried();
  }

  const unsubscribe = store.subscribe(() => {
    if (selectAwake(getState()) && !awake) tried.clear();
    awake = selectAwake(getState());
    sendUntried();
  });
  sendUntried();
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
