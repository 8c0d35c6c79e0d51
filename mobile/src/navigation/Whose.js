import { useSelector } from 'react-redux';
import { OwnerName } from '../components/Screen';
import { selectIsFamily, selectUser } from '../state/signInSlice';
import { DETAILS, TABS } from './screens';

const PERSONAL = [...TABS, ...DETAILS].filter(each => each.personal).map(({ name }) => name);

/** Where several people share the phone, a screen marked `personal` says whose it is. */
export function Whose({ route, children }) {
  const name = useSelector(state =>
    PERSONAL.includes(route.name) && selectIsFamily(state) ? selectUser(state).fullName : null,
  );
  return <OwnerName value={name}>{children}</OwnerName>;
}
