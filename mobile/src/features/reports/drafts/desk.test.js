import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { SIGNATURE } from '../../../../../server/demo/driver';
import { openLeague } from '../../../../testing/standIn';
import { callServer } from '../../../api/http';
import { deviceSlice } from '../../../store/deviceSlice';
import { signInSlice } from '../../account/signInSlice';
import { createDesk } from './desk';
import { isStranded, keepMine, takeTheirs } from './draft';
import { draftsSlice, selectEntries } from './draftsSlice';
import { type } from './edits';

const WON = [15, 15].map(home => ({ home, away: 3, games: '' }));

/** Each edit adds an incident with a text of its own, so that it can be followed. */
const editsIn = content => content.incidents.map(incident => incident.text);

/** One official's phone, with the real desk on a network that the test can spoil. */
class Official {
  disk = new Map();
  late = [];
  network = 'fine';
  sawConflict = false;

  constructor(account, matchId) {
    Object.assign(this, { account, matchId });
  }

  get draft() {
    return selectEntries(this.store.getState())[this.matchId]?.draft;
  }

  transmit = async ({ method = 'GET', url, data }) => {
    const deliver = () => this.account.send(method, url, data);
    const { network } = this;
    if (network === 'late request') this.late.push(deliver);
    const reply = network.endsWith('request') || (await deliver());
    if (network !== 'fine') throw new Error(network);
    return { status: reply.status, data: reply.body };
  };

  async restart() {
    const {
      disk,
      account: { token, user },
    } = this;
    this.desk?.close();
    const reducer = {
      drafts: draftsSlice.reducer,
      device: deviceSlice.reducer,
      signIn: signInSlice.reducer,
    };
    this.store = configureStore({
      reducer,
      preloadedState: { signIn: { token, user } },
      middleware: () => [],
    });
    this.store.subscribe(() => (this.sawConflict ||= this.draft?.problem?.kind === 'conflict'));
    const storage = {
      getAllKeys: async () => [...disk.keys()],
      getItem: async key => disk.get(key),
      setItem: async (key, text) => disk.set(key, text),
    };
    this.desk = createDesk({
      store: this.store,
      storage,
      callServer: (store, request) => callServer(store, request, this.transmit),
    });
    await this.desk.load();
  }

  async edit(ledger) {
    if (this.draft.report.status === 'signed' || isStranded(this.draft)) return;
    const text = `edit ${ledger.count++}`;
    ledger.owed.add(text);
    await this.desk.change(
      this.matchId,
      type({ sets: WON, incidents: [...this.draft.content.incidents, { minute: 0, text }] }),
    );
  }

  async choose(ledger, choice) {
    const { problem, content } = this.draft;
    if (problem?.kind !== 'conflict') return;
    const [kept, dropped] = (
      choice === keepMine ? [content, problem.current] : [problem.current, content]
    ).map(editsIn);
    for (const text of dropped.filter(each => !kept.includes(each))) ledger.owed.delete(text);
    await this.desk.change(this.matchId, choice);
  }

  send = () => this.desk.sendNow(this.matchId);
  refresh = () => this.desk.fetchOne(this.matchId);
}

const STEPS = {
  edit: (official, ledger) => official.edit(ledger),
  send: official => official.send(),
  'edit and send': (official, ledger) => official.edit(ledger).then(official.send),
  'edit while calls are on their way': (official, ledger) =>
    Promise.all([
      official.refresh(),
      official.send(),
      new Promise(setImmediate).then(() => official.edit(ledger)),
    ]),
  'restart while a save is on its way': official =>
    Promise.all([official.send(), new Promise(setImmediate).then(() => official.restart())]),
  refresh: official => official.refresh(),
  restart: official => official.restart(),
  'a late request arrives': official => official.late.shift()?.(),
  'keep mine': (official, ledger) => official.choose(ledger, keepMine),
  'take theirs': (official, ledger) => official.choose(ledger, takeTheirs),
  sign: official => official.desk.sign(official.matchId, official.draft.content, SIGNATURE),
};

const WEIGHTS = { 'edit and send': 8, sign: 1 };
const anyStep = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 3,
    })),
  ),
  who: fc.nat(1),
  network: fc.constantFrom('fine', 'fine', 'fine', 'lost request', 'lost reply', 'late request'),
});

test('no edit is lost unless chosen, a lone official sees no conflict, and no match counts twice', async () => {
  const f = await openLeague();
  const seen = { conflicts: 0, signed: 0 };

  const property = fc.asyncProperty(
    fc.constantFrom(1, 2, 2),
    fc.array(anyStep, { minLength: 6, maxLength: 16, size: 'max' }),
    async (count, steps) => {
      const match = await f.schedule(f.league, f.home, f.third);
      await f.appoint(match, { delegate: f.homeDelegate });
      const officials = [f.referee, f.homeDelegate]
        .slice(0, count)
        .map(account => new Official(account, match.id));
      const ledger = { count: 0, owed: new Set() };
      for (const official of officials) await official.restart().then(official.refresh);

      for (const { name, who, network } of steps)
        await STEPS[name](Object.assign(officials[who % count], { network }), ledger);
      for (const official of officials) {
        official.network = 'fine';
        await official.restart().then(official.send);
        for (const deliver of official.late) await deliver();
        official.desk.close();
      }

      // What has not reached the server must be on a phone that says so.
      const stored = await f.staff.get(`/reports/${match.id}`);
      const flagged = officials
        .filter(({ draft }) => draft.problem)
        .flatMap(({ draft }) => editsIn(draft.content));
      expect([...editsIn(stored), ...flagged]).toEqual(expect.arrayContaining([...ledger.owed]));
      const conflicts = officials.filter(official => official.sawConflict).length;
      expect(count === 1 && conflicts > 0).toBe(false);

      seen.conflicts += conflicts;
      seen.signed += Number(stored.status === 'signed');
      expect((await f.guest.get(`/teams/${f.home.id}`)).played).toBe(seen.signed);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 500, endOnFailure: true });
  expect(Math.min(seen.conflicts, seen.signed)).toBeGreaterThan(20);
}, 300000);
