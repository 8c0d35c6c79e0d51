import { contentOf } from '@pelota/rules/report/content';
import { LISTS } from './places';

/** The parts of an entry, by the ending of their keys. */
const PARTS = { sheet: 'bundle', draft: 'draft' };

const NO_TIMES = { startedAt: null, endedAt: null };
const withOfficialsWork = report => ({
  ...NO_TIMES,
  ...report,
  prefill: report.authorId ? null : report.starters,
});

/** Until the server says who keeps the score, this phone has the keys that it had. */
const withIds = report => ({ ...report, ...contentOf(report), hasKeys: true, othersIncidents: [] });

const isOnAList = ({ kind, before = {} }) =>
  kind === 'timeout' || LISTS.some(list => list in before);

/** For each stored version from 1 on, what brings each part to the next. */
const UPGRADES = [
  {
    bundle: bundle => ({ ...bundle, lineups: [] }),
    draft: ({ report, content, problem, ...draft }) => ({
      ...draft,
      report: withOfficialsWork(report),
      content: { ...NO_TIMES, ...content },
      problem: problem?.current
        ? { ...problem, current: withOfficialsWork(problem.current) }
        : problem,
    }),
  },
  {
    bundle: bundle => bundle,
    draft: ({ report, content, steps, unanswered, problem, ...draft }) => ({
      ...draft,
      report: withIds(report),
      content: contentOf(content),
      // These held a whole list, and name no entry.
      steps: steps.filter(step => !isOnAList(step)),
      unanswered: unanswered && { ...unanswered, ...contentOf(unanswered) },
      // The server's version is fetched again, and only two scores are then left to choose between.
      problem: problem?.kind === 'conflict' ? null : problem,
    }),
  },
];
const VERSION = UPGRADES.length + 1;

/** A refusal's words are in the language of the moment, so only the fact of it is stored. */
const unworded = value =>
  value.problem?.kind === 'refused' ? { ...value, problem: { kind: 'refused' } } : value;

function parse(part, text) {
  try {
    const { version, value } = JSON.parse(text);
    return UPGRADES.slice(version - 1).reduce((older, upgrade) => upgrade[part](older), value);
  } catch {
    // One damaged value must not hide the others.
    return undefined;
  }
}

/**
 * One user's reports on the device. A match's bundle and its draft have a key each, so that a point
 * writes little. `mayWrite()` is asked at the moment of writing.
 */
export function openDraftStorage(storage, userId, mayWrite) {
  const prefix = `report/${userId}/`;
  const waiting = new Map();
  let queue = Promise.resolve();

  async function writeWaiting() {
    let failed = false;
    for (const key of [...waiting.keys()]) {
      const value = waiting.get(key);
      try {
        if (mayWrite())
          await (value
            ? storage.setItem(key, JSON.stringify({ version: VERSION, value: unworded(value) }))
            : storage.removeItem(key));
        if (waiting.get(key) === value) waiting.delete(key);
      } catch {
        failed = true;
      }
    }
    return !failed;
  }

  return {
    async read() {
      await queue;
      const entries = {};
      for (const key of (await storage.getAllKeys()).filter(each => each.startsWith(prefix))) {
        const [matchId, ending] = key.slice(prefix.length).split('/');
        const part = PARTS[ending];
        entries[matchId] = { ...entries[matchId], [part]: parse(part, await storage.getItem(key)) };
      }
      return entries;
    },

    /** Writes what changed, in order. Gives false if anything is still unwritten, to be tried next time. */
    write(matchId, before, entry) {
      for (const [ending, part] of Object.entries(PARTS))
        if (before?.[part] !== entry?.[part])
          waiting.set(`${prefix}${matchId}/${ending}`, entry?.[part]);
      return (queue = queue.then(writeWaiting));
    },
  };
}
