// How the slices are stored, and what brings those of earlier releases up to date.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStoredState, persistReducer } from 'redux-persist';
import { dropIfDamaged } from '../state/savedReadsSlice';
import { signInSlice } from '../state/signInSlice';

// Each slice has a key of its own, so that losing one touches no other. Without `timeout: 0`, a
// slow read would be taken for an empty one and overwritten.
export const persisted = ({ name, reducer }, options) =>
  persistReducer({ key: name, version: 1, storage: AsyncStorage, timeout: 0, ...options }, reducer);

const isFirstVersion = stored => stored?._persist?.version === 1;

/** Version 1 held one `token` and its `user`. */
export async function upgradeSignIn(stored) {
  if (!isFirstVersion(stored)) return stored;
  const { token, user, ...rest } = stored;
  return token ? { ...rest, people: [{ token, user }], frontId: user.id } : rest;
}

/** Version 1's reads were all of whoever was signed in, who is looked up before that is written anew. */
export function upgradingSavedReads() {
  const signIn = getStoredState({ key: signInSlice.name, storage: AsyncStorage }).catch(() => null);
  return async found => {
    const stored = dropIfDamaged(found);
    if (!isFirstVersion(stored)) return stored;
    if (!isFirstVersion(await signIn)) return undefined;
    const userId = (await signIn).user?.id ?? null;
    return { ...stored, entries: stored.entries.map(entry => ({ ...entry, userId })) };
  };
}
