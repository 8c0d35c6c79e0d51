import { setTimeout as sleep } from 'node:timers/promises';
import { SIDES } from '@pelota/rules/match/formats';
import { contentOf } from '@pelota/rules/report/content';
import fc from 'fast-check';
import { Official } from '../../../../testing/official';
import { openLeague } from '../../../../testing/standIn';
import { hasKeys, isUnsent, keepMine, takeTheirs } from './draft';
import {
  addIncident,
  callTimeout,
  removeEntry,
  scorePoint,
  takeOver,
  undo,
  writeIncident,
} from './edits';
import { lastStep } from './steps';

const pointsIn = ({ sets }) => SIDES.map(side => sets.reduce((sum, set) => sum + set[side], 0));
const pointsOf = rallies => SIDES.map(side => rallies.filter(each => each.side === side).length);
const sameFigures = (one, other) => String(one) === String(other);

/**
 * An official at a `court`, whose `rallies` are what really happened. The test follows which of them
 * each score is made of: `counted` for this phone's, and `court.countedAt` for each of the server's.
 */
class Witness extends Official {
  counted = [];
  /** How many of the rallies they have dealt with. They may be several behind. */
  seen = 0;
  incidents = new Map();
  timeouts = [];

  constructor(account, matchId, court) {
    super(account, matchId);
    this.court = court;
  }

  onChange() {
    const { content, report, unanswered, clash } = this.draft;
    const { countedAt, countedIn } = this.court;
    this.court.clashed ||= Boolean(clash);
    if (!sameFigures(pointsIn(content), pointsOf(this.counted)))
      this.counted = countedAt.get(report.revision);
    if (unanswered && !countedIn.has(unanswered.saveId))
      countedIn.set(unanswered.saveId, clash ? countedAt.get(report.revision) : this.counted);
    if (!sameFigures(pointsIn(content), pointsOf(this.counted))) this.court.faults.push('a sum');
  }

  onDelivery(save, { status, body }) {
    const { countedAt, countedIn } = this.court;
    if (!save || status !== 200 || countedAt.has(body.revision)) return;
    const before = countedAt.get(body.revision - 1);
    const isNew = !sameFigures(pointsIn(body), pointsOf(before));
    this.court.scorers.add(body.scorerId);
    countedAt.set(body.revision, isNew ? countedIn.get(save.saveId) : before);
  }

  /** Taps the next rally, keys or no keys, as a thumb may that is on its way when they go. */
  tapNext() {
    const rally = this.court.rallies[this.seen];
    if (!rally) return undefined;
    this.seen++;
    if (hasKeys(this.draft)) this.counted = [...this.counted, rally];
    if (new Set(this.counted).size < this.counted.length) this.court.faults.push('a rally twice');
    return this.edit(scorePoint(rally.side, 0));
  }
}

/** Waits for calls, unless an answer of theirs is being held back. */
const settle = (official, calls) =>
  official.network === 'late reply' || official.late.length
    ? Promise.race([calls, sleep(8)])
    : calls;

const STEPS = {
  rally(official, side) {
    official.court.rallies.push({ side });
    return official.tapNext();
  },
  'tap late': official => official.tapNext(),
  'take over'(official) {
    if (hasKeys(official.draft)) return undefined;
    Object.assign(official.court, { takenOver: true });
    official.seen = official.court.rallies.length;
    return official.edit(takeOver);
  },
  async 'take over and score'(official, side) {
    await STEPS['take over'](official);
    await STEPS.rally(official, side);
  },
  undo(official) {
    const { kind } = lastStep(official.draft) ?? {};
    if (kind === 'point') official.counted = official.counted.slice(0, -1);
    if (kind === 'timeout') official.timeouts.pop();
    return ['point', 'timeout'].includes(kind) && official.edit(undo);
  },
  timeout(official, side) {
    const stored = official.edit(callTimeout(side, 0));
    official.timeouts.push(lastStep(official.draft).timeout.id);
    return stored;
  },
  async incident(official) {
    const ids = () => official.draft.content.incidents.map(({ id }) => id);
    const [before, stored, after] = [ids(), official.edit(addIncident(0)), ids()];
    official.incidents.set(
      after.find(id => !before.includes(id)),
      '',
    );
    await stored;
    await STEPS['write on'](official);
  },
  'write on'(official) {
    const [id, text] = [...official.incidents].pop() ?? [];
    if (!id) return undefined;
    official.incidents.set(id, `${text}${official.account.user.fullName} `);
    return official.edit(writeIncident(id, { text: official.incidents.get(id) }));
  },
  'remove an incident'(official) {
    const [id] = official.incidents.keys();
    return official.incidents.delete(id) && official.edit(removeEntry('incidents', { id }));
  },
  restart: official => official.restart(),
  'restart while a save is on its way': official =>
    settle(official, Promise.all([official.send(), sleep(1).then(() => official.restart())])),
  'something late arrives': official => official.late.shift()?.(),
  'keep mine': official => official.edit(keepMine),
  'take theirs': official => official.edit(takeTheirs),
};

const WEIGHTS = {
  rally: 10,
  'tap late': 6,
  'take over and score': 3,
  'something late arrives': 4,
};
const anyStep = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 2,
    })),
  ),
  who: fc.nat(1),
  side: fc.constantFrom(...SIDES),
  then: fc.subarray(['watch', 'send']),
  network: fc.constantFrom(
    'fine',
    'fine',
    'fine',
    'lost request',
    'lost reply',
    'late request',
    'late reply',
  ),
});

async function bringInStep(officials) {
  for (const official of officials) official.network = 'fine';
  for (const official of officials) while (official.late.length) await official.late.shift()();
  for (const [index, official] of [...officials, ...officials].entries()) {
    await official.send();
    await official.edit(index % 2 ? takeTheirs : keepMine);
    await official.send();
  }
  for (const official of officials) await official.refresh();
}

test('on two phones no rally counts twice, no entry is lost or changed, and both end equal to the server', async () => {
  const f = await openLeague();
  const seen = { clashes: 0, takenOver: 0, points: 0 };
  const crews = {
    alone: { roles: ['main'] },
    twoPhones: { roles: ['main'], second: f.referee },
    led: { roles: ['main'], delegateId: f.homeDelegate.id },
    equals: { roles: ['assistant'], delegateId: f.homeDelegate.id },
  };

  const property = fc.asyncProperty(
    fc.constantFrom('alone', 'twoPhones', 'led', 'led', 'equals'),
    fc.array(anyStep, { minLength: 10, maxLength: 28, size: 'max' }),
    async (crew, steps) => {
      const match = await f.schedule(f.league, f.home, f.third);
      const { roles, delegateId = null, second = delegateId && f.homeDelegate } = crews[crew];
      const referees = roles.map(role => ({ refereeId: f.referee.id, role }));
      await f.staff.put(`/staff/matches/${match.id}/officials`, { referees, delegateId });
      const court = {
        rallies: [],
        countedAt: new Map([[0, []]]),
        countedIn: new Map(),
        scorers: new Set(),
        faults: [],
      };
      const officials = (second ? [f.referee, second] : [f.referee]).map(
        account => new Witness(account, match.id, court),
      );
      for (const official of officials) await official.restart().then(official.refresh);

      for (const { name, who, side, then, network } of steps) {
        const official = Object.assign(officials[who % officials.length], { network });
        await STEPS[name](official, side);
        await settle(official, Promise.all(then.map(call => official[call]())));
      }
      await bringInStep(officials);

      const stored = await f.staff.get(`/reports/${match.id}`);
      const counted = court.countedAt.get(stored.revision);
      expect(court.faults).toEqual([]);
      expect(pointsIn(stored)).toEqual(pointsOf([...new Set(counted)]));
      expect(new Map(stored.incidents.map(({ id, text }) => [id, text]))).toEqual(
        new Map(
          officials.flatMap(each => [...each.incidents].map(([id, text]) => [id, text.trim()])),
        ),
      );
      expect(stored.timeouts.map(({ id }) => id).sort()).toEqual(
        officials.flatMap(each => each.timeouts).sort(),
      );
      for (const { draft, draftSync } of officials) {
        expect([contentOf(draft.content), isUnsent(draft)]).toEqual([contentOf(stored), false]);
        draftSync.close();
      }
      // While the main referee keeps the keys, nothing is asked and all that they tapped counts.
      if (['alone', 'led'].includes(crew) && !court.takenOver)
        expect([court.clashed, counted]).toEqual([false, officials[0].counted]);

      seen.clashes += Number(court.clashed);
      seen.takenOver += Number(court.scorers.has(f.homeDelegate.id));
      seen.points += counted.length;
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 150, endOnFailure: true });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
}, 120000);
