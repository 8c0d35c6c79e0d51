import { SIDES } from '@pelota/rules/match/formats';
import { sameContent } from '@pelota/rules/report/content';
import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { SIGNATURE } from '../../../../../server/demo/driver';
import { openLeague } from '../../../../testing/standIn';
import { callServer } from '../../../api/http';
import { deviceSlice } from '../../../state/deviceSlice';
import { signInSlice } from '../../../state/signInSlice';
import { isStranded, keepMine, overruledIn, takeTheirs } from './draft';
import { draftsSlice, selectEntries } from './draftsSlice';
import { createDraftSync } from './draftSync';
import { acceptOverruling, restoreOwnWork, scorePoint, type, withOwnWork } from './edits';

let serial = 0;

/** Each official scores for one side only, and gives each incident a text of its own, so that edits can be followed. */
const editsIn = ({ incidents, sets }, side) => [
  ...incidents.map(incident => incident.text),
  ...Array.from({ length: sets[0]?.[side] ?? 0 }, (_, index) => `point ${index + 1}`),
];

/** One official's phone, with the real draftSync on a network that the test can spoil. */
class Official {
  disk = new Map();
  late = [];
  network = 'fine';
  sawConflict = false;
  /** What they have entered, and have not knowingly given up. */
  owed = [];

  constructor(account, matchId, side) {
    Object.assign(this, { account, matchId, side });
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
    this.draftSync?.close();
    const reducer = {
      drafts: draftsSlice.reducer,
      device: deviceSlice.reducer,
      signIn: signInSlice.reducer,
    };
    this.store = configureStore({
      reducer,
      preloadedState: { signIn: { people: [{ token, user }], frontId: user.id } },
      middleware: () => [],
    });
    this.store.subscribe(() => (this.sawConflict ||= this.draft?.problem?.kind === 'conflict'));
    const storage = {
      getAllKeys: async () => [...disk.keys()],
      getItem: async key => disk.get(key),
      setItem: async (key, text) => disk.set(key, text),
    };
    this.draftSync = createDraftSync({
      store: this.store,
      userId: user.id,
      storage,
      callServer: (store, request) => callServer(store, request, this.transmit),
    });
    await this.draftSync.load();
  }

  /** Makes a change that they see the effect of: what it adds is owed to them, and what it removes is not. */
  async knowingly(change, shown = this.draft.content) {
    const { report, signing } = this.draft;
    if (report.status === 'signed' || signing || isStranded(this.draft)) return;
    const stored = this.draftSync.change(this.matchId, change);
    const [before, after] = [shown, this.draft.content].map(each => editsIn(each, this.side));
    this.owed = this.owed.filter(edit => after.includes(edit) || !before.includes(edit));
    if (![keepMine, takeTheirs].includes(change))
      this.owed.push(...after.filter(edit => !before.includes(edit)));
    await stored;
  }

  edit(what) {
    const { incidents } = this.draft.content;
    const edits = {
      point: scorePoint(this.side, 0),
      incident: type({ incidents: [...incidents, { minute: 0, text: `incident ${serial++}` }] }),
      'erase the score': type({ sets: [] }),
      'erase an incident': type({ incidents: incidents.slice(1) }),
    };
    return this.knowingly(edits[what]);
  }

  send = () => this.draftSync.sendNow(this.matchId);
  refresh = () => this.draftSync.fetchOne(this.matchId);
}

const STEPS = {
  edit: (official, what) => official.edit(what),
  send: official => official.send(),
  'edit and send': (official, what) => official.edit(what).then(official.send),
  'edit while calls are on their way': (official, what) =>
    Promise.all([
      official.refresh(),
      official.send(),
      new Promise(setImmediate).then(() => official.edit(what)),
    ]),
  'restart while a save is on its way': official =>
    Promise.all([official.send(), new Promise(setImmediate).then(() => official.restart())]),
  refresh: official => official.refresh(),
  restart: official => official.restart(),
  'a late request arrives': official => official.late.shift()?.(),
  'keep mine': official => official.knowingly(keepMine),
  async 'edit and insist'(official, what) {
    await official.edit(what).then(official.send);
    await official.knowingly(keepMine).then(official.send);
  },
  'take theirs': official => official.knowingly(takeTheirs),
  'put mine back': official => official.knowingly(restoreOwnWork, withOwnWork(official.draft)),
  'leave it so': official => official.knowingly(acceptOverruling, withOwnWork(official.draft)),
  sign: official => official.draftSync.sign(official.matchId, official.draft.content, SIGNATURE),
};

const WEIGHTS = { 'edit and send': 8, 'edit and insist': 10, sign: 1 };
const anyStep = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 3,
    })),
  ),
  who: fc.nat(1),
  what: fc.constantFrom(
    'point',
    'point',
    'point',
    'incident',
    'incident',
    'erase the score',
    'erase an incident',
  ),
  network: fc.constantFrom('fine', 'fine', 'fine', 'lost request', 'lost reply', 'late request'),
});

test('neither official loses an edit unknowingly, a lone one sees no conflict, and no match counts twice', async () => {
  const f = await openLeague();
  const seen = { conflicts: 0, overruled: 0, signed: 0 };

  const property = fc.asyncProperty(
    fc.constantFrom(1, 2, 2),
    fc.array(anyStep, { minLength: 6, maxLength: 16, size: 'max' }),
    async (count, steps) => {
      const match = await f.schedule(f.league, f.home, f.third);
      await f.appoint(match, { delegate: f.homeDelegate });
      await f.save(match, [], { ending: 'retired', winner: 'home' });
      const officials = [f.referee, f.homeDelegate]
        .slice(0, count)
        .map((account, index) => new Official(account, match.id, SIDES[index]));

      for (const official of officials) await official.restart().then(official.refresh);

      for (const { name, who, what, network } of steps)
        await STEPS[name](Object.assign(officials[who % count], { network }), what);
      for (const official of officials) {
        official.network = 'fine';
        await official.restart().then(official.send);
        for (const deliver of official.late) await deliver();
      }

      for (const official of [...officials, ...officials])
        await official.refresh().then(official.send);

      // What is not in the report must be on its official's phone, under a notice that says so.
      const stored = await f.staff.get(`/reports/${match.id}`);
      for (const official of officials) {
        await official.refresh();
        const { draft, side, owed } = official;
        const shown = [
          stored,
          withOwnWork(draft),
          ...(draft.problem ? [withOwnWork({ ...draft, report: draft.problem.current })] : []),
        ];
        expect(shown.flatMap(content => editsIn(content, side))).toEqual(
          expect.arrayContaining(owed),
        );
        expect(Boolean(draft.problem) || sameContent(draft.content, stored)).toBe(true);
        seen.overruled += overruledIn(draft).length;
        official.draftSync.close();
      }
      const conflicts = officials.filter(official => official.sawConflict).length;
      expect(count === 1 && conflicts > 0).toBe(false);

      seen.conflicts += conflicts;
      seen.signed += Number(stored.status === 'signed');
      expect((await f.guest.get(`/teams/${f.home.id}`)).played).toBe(seen.signed);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 500, endOnFailure: true });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
}, 300000);
