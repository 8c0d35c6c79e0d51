import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OwnerName } from '../components/Screen';
import {
  selectFrontId,
  selectIsFamily,
  selectPerson,
  selectUser,
  switchedTo,
} from '../state/signInSlice';
import { DETAILS, TABS } from './screens';

const PERSONAL = [...TABS, ...DETAILS].filter(each => each.personal).map(({ name }) => name);

/**
 * Where several people share the phone, a screen marked `personal` says whose it is, and a mail's link
 * that is `for` someone at the back is opened again as them.
 */
export function Whose({ route, children }) {
  const name = useSelector(state =>
    PERSONAL.includes(route.name) && selectIsFamily(state) ? selectUser(state).fullName : null,
  );
  const dispatch = useDispatch();
  const userId = route.params?.for;
  const isAnothers = useSelector(
    state => userId !== selectFrontId(state) && Boolean(selectPerson(state, userId)),
  );
  useEffect(() => {
    if (isAnothers) dispatch(switchedTo({ userId, route: null }));
  }, [dispatch, isAnothers, userId]);
  return isAnothers ? null : <OwnerName value={name}>{children}</OwnerName>;
}
