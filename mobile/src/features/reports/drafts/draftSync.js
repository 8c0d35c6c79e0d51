import { messages } from '@pelota/rules/language';
import { sameContent } from '@pelota/rules/report/content';
import { OFFLINE } from '../../../api/http';
import { claimDrafts } from '../../../services/draftLock';
import { selectOnline } from '../../../state/deviceSlice';
import { selectPerson } from '../../../state/signInSlice';
import { createBundleFetcher } from './bundleFetcher';
import { afterEdit, draftFrom, isAnswer, isUnsent, reconcile } from './draft';
import { entryChanged, selectEntries, selectUnstored, syncChanged } from './draftsSlice';
import { openDraftStorage } from './draftStorage';
import { createUploader } from './uploader';

export const NOT_AS_SHOWN = messages({
  message: 'The report has changed, or was not accepted. Check it, then sign again.',
});

/**
 * Where one user's reports are worked on. It keeps the store's drafts, the device and the server in
 * step, and does nothing more once it is closed or its user has signed out.
 */
export function createDraftSync({ store, userId, storage, callServer }) {
  const { dispatch, getState } = store;
  let closed = false;
  const changeSync = changes => dispatch(syncChanged({ userId, ...changes }));
  const lock = claimDrafts(() => changeSync({ phase: 'elsewhere' }));
  const isSignedIn = () => Boolean(selectPerson(getState(), userId));
  const isOpen = () => !closed && lock.isHeld() && isSignedIn();
  const draftStorage = openDraftStorage(storage, userId, lock.isHeld);

  const entries = () => (isOpen() ? selectEntries(getState(), userId) : {});
  const entryOf = matchId => entries()[matchId];
  const request = async options =>
    isOpen() ? callServer(store, { ...options, as: userId }) : { error: OFFLINE };

  async function put(matchId, entry) {
    const before = entryOf(matchId);
    if (!isOpen() || (before?.bundle === entry?.bundle && before?.draft === entry?.draft)) return;
    dispatch(entryChanged({ userId, matchId, entry }));
    const unstored = !(await draftStorage.write(matchId, before, entry));
    if (isOpen() && unstored !== selectUnstored(getState(), userId)) changeSync({ unstored });
  }

  const uploader = createUploader({
    entryOf,
    put,
    request,
    isOnline: () => selectOnline(getState()),
  });

  async function update(matchId, edit) {
    const entry = entryOf(matchId);
    if (!entry) return;
    await put(matchId, { ...entry, draft: edit(entry.draft, entry.bundle) });
    uploader.sendSoon(matchId);
  }

  /** Applies an official's `edit(draft, bundle)`. Resolves once the result is on the device. */
  const change = (matchId, edit) =>
    update(matchId, (draft, bundle) => afterEdit(draft, edit(draft, bundle)));

  /** Signs only if the server holds exactly the content and the `marks` that were `shown`. Gives the error, if any. */
  async function sign(matchId, shown, signatureImage) {
    if (!selectOnline(getState())) return OFFLINE;
    const saved = await uploader.sendNow(matchId);
    const draft = entryOf(matchId)?.draft;
    if (!draft || isUnsent(draft) || !sameContent(draft.report, shown))
      return saved.error ?? NOT_AS_SHOWN;

    await update(matchId, latest => ({ ...latest, signing: 'sent' }));
    const { revision, starters } = draft.report;
    const url = `/reports/${matchId}`;
    const reply = await request({
      method: 'POST',
      url: `${url}/sign`,
      data: { revision, starters, marks: shown.marks, signatureImage },
    });
    const answer = isAnswer(reply) ? reply : await request({ url });
    const report = answer.data ?? answer.error.current;
    await update(matchId, latest => ({
      ...(report ? reconcile(latest, report) : latest),
      signing: isAnswer(answer) ? undefined : 'unanswered',
    }));
    if (report?.signerId === userId) return undefined;
    if (!reply.error.current) return reply.error;
    await bundles.fetchOne(matchId);
    return NOT_AS_SHOWN;
  }

  async function load() {
    const stored = await draftStorage.read().catch(() => null);
    if (!isOpen()) return;
    const whole = Object.entries(stored ?? {}).filter(([, entry]) => entry.draft);
    for (const [, { draft }] of whole) draft.signing &&= 'unanswered';
    changeSync({ phase: stored ? 'ready' : 'unreadable', entries: Object.fromEntries(whole) });
  }

  /** Leaves on the phone, of a user who has gone, only what the server lacks. */
  async function forgetSent() {
    const stored = await draftStorage.read().catch(() => ({}));
    for (const [matchId, entry] of Object.entries(stored))
      if (!isSignedIn() && !(entry.draft && isUnsent(entry.draft)))
        draftStorage.write(matchId, entry, undefined);
  }

  const bundles = createBundleFetcher({ entries, entryOf, put, request, uploader });
  const sendAll = () => Promise.all(Object.keys(entries()).map(uploader.sendNow));
  return {
    ...bundles,
    load,
    change,
    sign,
    sendNow: uploader.sendNow,
    sendAll,
    async sync() {
      await sendAll();
      await bundles.fetchAll();
    },
    /** Gives up this phone's copy of a draft that cannot be sent. */
    async discard(matchId) {
      await update(matchId, draft => draftFrom(draft.report));
      await bundles.fetchOne(matchId);
    },
    close() {
      closed = true;
      uploader.stop();
      lock.release();
      if (!isSignedIn()) forgetSent();
    },
  };
}
