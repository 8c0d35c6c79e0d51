import { configureStore } from '@reduxjs/toolkit';
import { callServer } from '../src/api/http';
import { draftsSlice, selectEntries } from '../src/features/reports/drafts/draftsSlice';
import { createDraftSync } from '../src/features/reports/drafts/draftSync';
import { deviceSlice } from '../src/state/deviceSlice';
import { signInSlice } from '../src/state/signInSlice';

/** One official's phone with no screens: the real draftSync, on a `network` that a test can spoil. */
export class Official {
  disk = new Map();
  /** Requests that are still on their way, and answers that are. */
  late = [];
  network = 'fine';

  constructor(account, matchId) {
    Object.assign(this, { account, matchId });
  }

  get draft() {
    return selectEntries(this.store.getState())[this.matchId]?.draft;
  }

  /** Called after each change to the store. */
  onChange() {}

  /** Called with each request that reaches the server, and its answer. */
  onDelivery() {}

  transmit = async ({ method = 'GET', url, data }) => {
    const deliver = async () => {
      const reply = await this.account.send(method, url, data);
      this.onDelivery(data, reply);
      return reply;
    };
    const { network } = this;
    if (network === 'late request') this.late.push(deliver);
    const lag = network === 'late reply' && new Promise(resolve => this.late.push(resolve));
    const reply = network.endsWith('request') || (await deliver());
    if (lag) await lag;
    else if (network !== 'fine') throw new Error(network);
    return { status: reply.status, data: reply.body };
  };

  async restart() {
    const { disk } = this;
    const { token, user } = this.account;
    this.draftSync?.close();
    this.store = configureStore({
      reducer: {
        drafts: draftsSlice.reducer,
        device: deviceSlice.reducer,
        signIn: signInSlice.reducer,
      },
      preloadedState: { signIn: { people: [{ token, user }], frontId: user.id } },
      middleware: () => [],
    });
    this.store.subscribe(() => this.draft && this.onChange());
    this.draftSync = createDraftSync({
      store: this.store,
      userId: user.id,
      storage: {
        getAllKeys: async () => [...disk.keys()],
        getItem: async key => disk.get(key),
        setItem: async (key, text) => disk.set(key, text),
      },
      callServer: (store, request) => callServer(store, request, this.transmit),
    });
    await this.draftSync.load();
  }

  edit = change => this.draftSync.change(this.matchId, change);
  send = () => this.draftSync.sendNow(this.matchId);
  refresh = () => this.draftSync.fetchOne(this.matchId);
  watch = () => this.draftSync.fetchIfChanged(this.matchId);
}
