import { nanoid } from '@reduxjs/toolkit';
import { afterSave, isAnswer, nextSave } from './draft';

/** A save waits for this pause in the edits, so that a burst of taps is one request. */
const PAUSE_MS = 1500;
/** With the followers' own wait (see api/livePoller.js), a point shows within five seconds. */
const LONGEST_BURST_MS = 2500;
const LONGEST_WAIT_MS = 60000;

/** Takes drafts to the server: each on its own, one save at a time, and more slowly while none is answered. */
export function createUploader({ entryOf, put, request, isOnline }) {
  const queues = new Map();
  const queueOf = matchId =>
    queues.get(matchId) ??
    queues.set(matchId, { failures: 0, uploads: Promise.resolve() }).get(matchId);
  const pendingSave = matchId =>
    entryOf(matchId)?.bundle && isOnline() ? nextSave(entryOf(matchId)) : null;
  const putDraft = (matchId, draft) => put(matchId, { ...entryOf(matchId), draft });

  async function upload(matchId) {
    const save = pendingSave(matchId);
    if (!save) return {};
    const body = save.saveId ? save : { ...save, saveId: nanoid() };
    await putDraft(matchId, { ...entryOf(matchId).draft, unanswered: body });
    const reply = await request({ method: 'PUT', url: `/reports/${matchId}`, data: body });

    const queue = queueOf(matchId);
    queue.failures = isAnswer(reply) ? 0 : queue.failures + 1;
    const entry = entryOf(matchId);
    if (isAnswer(reply) && entry?.draft.unanswered === body)
      await putDraft(matchId, afterSave(entry, reply));
    // With a wait, another official who saves often would always get in first.
    if (reply.error?.current) send(matchId);
    else sendSoon(matchId);
    return reply;
  }

  /** Makes one save, after any that is on its way. Gives its `{data}` or `{error}`, or `{}` if none was due. */
  function send(matchId) {
    const queue = queueOf(matchId);
    clearTimeout(queue.timer);
    queue.timer = null;
    return (queue.uploads = queue.uploads.then(() => upload(matchId)));
  }

  function sendSoon(matchId) {
    const queue = queueOf(matchId);
    if (!queue.timer || queue.failures) {
      if (queue.timer || !pendingSave(matchId)) return;
      queue.since = Date.now();
    }
    const wait = queue.failures
      ? Math.min(PAUSE_MS * 2 ** queue.failures, LONGEST_WAIT_MS)
      : Math.min(PAUSE_MS, queue.since + LONGEST_BURST_MS - Date.now());
    clearTimeout(queue.timer);
    queue.timer = setTimeout(() => send(matchId), Math.max(0, wait));
  }

  /** Sends an unanswered save, then the edits made since, and those again if they had to be merged. */
  async function sendNow(matchId) {
    let reply = {};
    for (let tries = 0; tries < 3 && isAnswer(reply); tries++) {
      const next = await send(matchId);
      if (next.data || next.error) reply = next;
    }
    return reply;
  }

  return { sendSoon, sendNow, stop: () => queues.forEach(queue => clearTimeout(queue.timer)) };
}
