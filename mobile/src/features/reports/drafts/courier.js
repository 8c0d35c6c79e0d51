import { afterSave, isAnswer, nextSave } from './draft';

/** A save waits for this pause in the edits, so that a burst of taps is one request. */
const PAUSE_MS = 1500;
const LONGEST_BURST_MS = 30000;
const LONGEST_WAIT_MS = 60000;

/** Takes drafts to the server: each on its own, one save at a time, and more slowly while none is answered. */
export function createCourier({ entryOf, put, request, isOnline }) {
  const routes = new Map();
  const routeOf = matchId =>
    routes.get(matchId) ??
    routes.set(matchId, { failures: 0, trips: Promise.resolve() }).get(matchId);
  const pendingSave = matchId =>
    entryOf(matchId)?.sheet && isOnline() ? nextSave(entryOf(matchId)) : null;
  const putDraft = (matchId, draft) => put(matchId, { ...entryOf(matchId), draft });

  async function trip(matchId) {
    const body = pendingSave(matchId);
    if (!body) return {};
    await putDraft(matchId, { ...entryOf(matchId).draft, unanswered: body });
    const reply = await request({ method: 'PUT', url: `/reports/${matchId}`, data: body });

    const route = routeOf(matchId);
    route.failures = isAnswer(reply) ? 0 : route.failures + 1;
    const draft = entryOf(matchId)?.draft;
    if (isAnswer(reply) && draft?.unanswered === body)
      await putDraft(matchId, afterSave(draft, reply));
    sendSoon(matchId);
    return reply;
  }

  /** Makes one save, after any that is on its way. Gives its `{data}` or `{error}`, or `{}` if none was due. */
  function send(matchId) {
    const route = routeOf(matchId);
    clearTimeout(route.timer);
    route.timer = null;
    return (route.trips = route.trips.then(() => trip(matchId)));
  }

  function sendSoon(matchId) {
    const route = routeOf(matchId);
    const bursting = route.timer && !route.failures && Date.now() - route.since < LONGEST_BURST_MS;
    if (!bursting) {
      if (route.timer || !pendingSave(matchId)) return;
      route.since = Date.now();
    }
    clearTimeout(route.timer);
    route.timer = setTimeout(
      () => send(matchId),
      Math.min(PAUSE_MS * 2 ** route.failures, LONGEST_WAIT_MS),
    );
  }

  /** Sends an unanswered save, then the edits made since, and those again if they had to be combined. */
  async function sendNow(matchId) {
    let reply = {};
    for (let tries = 0; tries < 3 && isAnswer(reply); tries++) {
      const next = await send(matchId);
      if (next.data || next.error) reply = next;
    }
    return reply;
  }

  return { sendSoon, sendNow, stop: () => routes.forEach(route => clearTimeout(route.timer)) };
}
