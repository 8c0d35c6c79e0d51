import { callServer } from '../../api/http';
import {
  erasingChanged,
  outcomeChanged,
  personErased,
  selectIsFamily,
  selectPerson,
} from '../../state/signInSlice';

/**
 * Erases a person, and leaves the outcome to be shown. Their token is tried first, so its refusal from
 * then on means that they are erased, whether or not the reply comes (see `erasingAt` in signInSlice.js).
 */
export const erase = userId => async (dispatch, getState) => {
  const call = method => callServer({ dispatch, getState }, { as: userId, method, url: '/me' });
  const person = () => selectPerson(getState(), userId);
  const fullName = selectIsFamily(getState()) ? person()?.user.fullName : undefined;
  const tell = (kind, message) => dispatch(outcomeChanged({ kind, fullName, message }));

  const wasInDoubt = person()?.erasingAt;
  const before = await call('GET');
  if (before.error && wasInDoubt) return person() && tell('inDoubt');
  if (before.error) return person() ? tell('notErased', before.error.message) : tell('endedFirst');

  dispatch(erasingChanged({ userId, erasingAt: Date.now() }));
  const { error } = await call('DELETE');
  if (!error || error.status === 401) return dispatch(personErased(userId));
  if (error.status < 500) dispatch(erasingChanged({ userId }));
  else if ((await call('GET')).error) return person() && tell('inDoubt');
  return tell('notErased', error.message);
};
