import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { watchTaps } from '../services/notifierTaps';
import { selectFrontId, selectPerson, switchedTo } from '../state/signInSlice';
import { useOpenPath } from '../utils/useOpenPath';

/**
 * For the tabs: opens a tapped notification's screen, as the person whose it is. The way to another
 * person leads back through the tabs, so that a form with unsent text can ask before it is left.
 */
export function useNotificationTaps() {
  const [store, navigation, openPath] = [useStore(), useNavigation(), useOpenPath()];
  const { name, params } = useRoute();
  useEffect(
    () =>
      watchTaps(({ userId, route }) => {
        // One that an earlier release left in the tray names nobody.
        if (!userId || userId === selectFrontId(store.getState())) openPath(route);
        else if (selectPerson(store.getState(), userId))
          navigation.popTo(name, { tapped: { userId, route } });
      }),
    [store, navigation, name, openPath],
  );

  const tapped = params?.tapped;
  useEffect(() => {
    if (tapped) store.dispatch(switchedTo(tapped));
  }, [store, tapped]);
}
