import { isFromServer, sendRequest } from '../services/server';
import { selectAwake } from '../state/deviceSlice';
import { scoresRead } from '../state/liveSlice';

const POLL_MS = 2000;
const AFTER_FAILURE_MS = 10000;

/**
 * Asks for the live scores on behalf of every follower in front, in one request. Gives
 * `follow({competitionId, navigation, onResults})`, which gives the function that stops following.
 */
export function createLivePoller({ dispatch, getState }) {
  const followers = new Set();
  let last = {};
  let timer;
  let asking = false;

  /** Gives whether the server answered. */
  async function ask(competitionId) {
    const known = last.etag && last.competitionId === competitionId;
    const reply = await sendRequest({
      url: '/live',
      params: { competitionId },
      headers: known ? { 'If-None-Match': last.etag } : {},
    }).catch(() => null);
    if (reply?.status !== 200 || !isFromServer(reply)) return reply?.status === 304;
    last = { competitionId, etag: reply.headers.etag, edition: reply.data.edition };
    dispatch(scoresRead({ competitionId, items: reply.data.items }));
    return true;
  }

  // A new follower's own reads are still on their way, and may miss a result that this answer has.
  // So it is first told at the answer after.
  function tell(follower) {
    if (follower.told === undefined) follower.told = null;
    else if (follower.told !== last.edition) {
      follower.told = last.edition;
      follower.onResults?.();
    }
  }

  async function poll() {
    const inFront = () => [...followers].filter(({ navigation }) => navigation.isFocused());
    const ids = [...new Set(inFront().map(each => each.competitionId))];
    if (!ids.length || !selectAwake(getState())) return pollIn(POLL_MS);
    asking = true;
    const answered = await ask(ids.length === 1 ? ids[0] : undefined);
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
      [undefined, follower.competitionId].includes(competitionId);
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
