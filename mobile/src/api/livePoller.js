import { isFromServer, sendRequest } from '../services/server';
import { selectAwake } from '../state/deviceSlice';
import { scoresRead } from '../state/liveSlice';
import { ALL, WITH_SCREEN } from './follows';

const POLL_MS = 2000;
const AFTER_FAILURE_MS = 10000;

/**
 * Asks for the live scores on behalf of every follower in front, in one request. Gives
 * `follow({competitionId, navigation, onAnswer})`, which gives the function that stops following.
 */
function createLivePoller({ dispatch, getState }) {
  const followers = new Set();
  let last = {};
  let timer;
  let asking = false;

  /** Gives whether the server answered. */
  async function ask(competitionId) {
    const known = last.edition !== undefined && last.competitionId === competitionId;
    const reply = await sendRequest({
      url: '/live',
      params: { competitionId },
      headers: known && last.etag ? { 'If-None-Match': last.etag } : {},
    }).catch(() => null);
    if (reply?.status !== 200 || !isFromServer(reply)) return reply?.status === 304;
    const { edition, items } = reply.data;
    const changedAt = known && edition === last.edition ? last.changedAt : Date.now();
    last = { competitionId, etag: reply.headers.etag, edition, changedAt };
    dispatch(scoresRead({ competitionId, items }));
    return true;
  }

  // A new follower's own reads are still on their way, so it is first told at the answer after.
  function tell(follower) {
    if (follower.isSettled) follower.onAnswer(last.changedAt);
    follower.isSettled = true;
  }

  async function poll() {
    const inFront = () => [...followers].filter(({ navigation }) => navigation.isFocused());
    const ids = new Set(inFront().map(each => each.competitionId));
    ids.delete(WITH_SCREEN);
    if (!ids.size || !selectAwake(getState())) return pollIn(POLL_MS);
    asking = true;
    const answered = await ask(ids.size === 1 ? [...ids][0] : ALL);
    asking = false;
    pollIn(answered ? POLL_MS : AFTER_FAILURE_MS);
    if (answered) inFront().forEach(tell);
  }

  function pollIn(delay) {
    clearTimeout(timer);
    if (followers.size && !asking) timer = setTimeout(poll, delay);
  }

  return follower => {
    const covers = ({ navigation, competitionId }) =>
      navigation === follower.navigation &&
      ([ALL, follower.competitionId].includes(competitionId) ||
        follower.competitionId === WITH_SCREEN);
    const isCovered = [...followers].some(covers);
    followers.add(follower);
    if (!isCovered) pollIn(0);
    const stopListening = follower.navigation.addListener('focus', () => pollIn(0));
    return () => {
      stopListening();
      followers.delete(follower);
      if (!followers.size) clearTimeout(timer);
    };
  };
}

const pollers = new WeakMap();

export function pollerOf(store) {
  if (!pollers.has(store)) pollers.set(store, createLivePoller(store));
  return pollers.get(store);
}
