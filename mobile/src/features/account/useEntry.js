import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useWrite } from '../../api/hooks';
import { signedIn, signedOut } from '../../state/signInSlice';

// not-a-message
export const AT_HOME = { routes: [{ name: 'Tabs' }] };

/** A write that answers with a sign-in. `enter(body)` makes it the app's, and goes to Home. */
export function useEntry(endpoint) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { send, busy, error } = useWrite(endpoint);

  async function enter(body) {
    const signIn = await send({ body });
    if (!signIn) return;
    dispatch(signedOut());
    dispatch(signedIn(signIn));
    navigation.reset(AT_HOME);
  }
  return { enter, busy, error };
}
