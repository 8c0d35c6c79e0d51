import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Keeps the screen from locking. Gives the function that lets it again. */
export function stayAwake() {
  activateKeepAwake();
  return deactivateKeepAwake;
}
