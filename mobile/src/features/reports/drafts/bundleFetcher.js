import { playersIn } from '@pelota/rules/report/content';
import { playersOf } from '../players';
import { draftFrom, isShutOut, isUnsent, reconcile, sameTeams, shutOut } from './draft';

const unlessEqual = (kept, fresh) =>
  JSON.stringify(kept) === JSON.stringify(fresh) ? kept : fresh;

function isBehind(entry, { revision, status }) {
  const { report } = entry.draft;
  const known = playersOf(entry).map(player => player.userId);
  const namesStranger = playersIn(report).some(({ userId }) => !known.includes(userId));
  return report.revision !== revision || report.status !== status || namesStranger;
}

/** Fetches what each assignment needs, and brings the drafts in step with it. */
export function createBundleFetcher({ entries, entryOf, put, request, uploader }) {
  const watched = [];

  function receive({ report, ...fresh }, askedWith) {
    const entry = entryOf(report.id);
    // A save was answered while this was on its way, so this may be the older news.
    if (entry?.draft.report !== askedWith[report.id]?.draft.report && entry?.bundle) return;
    const draft = entry ? reconcile(entry.draft, report) : draftFrom(report);
    // Only what was asked after a signature had had its time can tell whether it arrived.
    if (askedWith[report.id]?.draft.signing === 'unanswered') draft.signing = undefined;
    const bundle = sameTeams(draft.report, report) ? fresh : (entry.bundle ?? fresh);
    put(report.id, {
      bundle: unlessEqual(entry?.bundle, bundle),
      draft: unlessEqual(entry?.draft, draft),
    });
    uploader.sendSoon(report.id);
  }

  /** Gives the error, if there is one. */
  async function fetchOne(matchId) {
    const askedWith = entries();
    const { data, error } = await request({ url: `/reports/${matchId}/sheet` });
    const entry = entryOf(matchId);
    if (data) receive(data, askedWith);
    else if (entry && isShutOut(error))
      put(
        matchId,
        isUnsent(entry.draft) ? { ...entry, draft: shutOut(entry.draft, error) } : undefined,
      );
    return error;
  }

  const asking = new Set();

  /** Asks only for the revision, unless that shows a change or the report names someone unknown. */
  async function fetchIfChanged(matchId) {
    if (asking.has(matchId)) return;
    asking.add(matchId);
    const { data, error } = await request({ url: `/reports/${matchId}/revision` });
    const entry = entryOf(matchId);
    if (entry?.bundle && !entry.draft.problem && (data ? isBehind(entry, data) : isShutOut(error)))
      await fetchOne(matchId);
    asking.delete(matchId);
  }

  async function fetchAll() {
    const unlisted = new Set(Object.keys(entries()));
    for (let cursor; cursor !== null;) {
      const askedWith = entries();
      const { data } = await request({ url: '/me/sheets', params: { cursor } });
      if (!data) return;
      for (const bundle of data.items) {
        unlisted.delete(bundle.match.id);
        receive(bundle, askedWith);
      }
      cursor = data.next;
    }
    for (const matchId of unlisted) {
      if (watched.includes(matchId) || (entryOf(matchId) && isUnsent(entryOf(matchId).draft)))
        await fetchOne(matchId);
      else put(matchId, undefined);
    }
  }

  // Whoever asks while one is under way may know of something newer, and is given the next.
  let [fetching, queued] = [Promise.resolve(), null];
  const fetchAllAfresh = () =>
    (queued ??= fetching.then(() => {
      queued = null;
      return (fetching = fetchAll());
    }));

  return {
    fetchOne,
    fetchIfChanged,
    fetchAll: fetchAllAfresh,
    /** Keeps a report that is on screen, even once it is signed. Gives the function that lets it go. */
    watch(matchId) {
      watched.push(matchId);
      return () => {
        watched.splice(watched.indexOf(matchId), 1);
      };
    },
  };
}
