import { MEMBER_ROLES, TEAM_ROLES, holdsRole } from '@pelota/rules/people/accounts';
import { useSelector } from 'react-redux';
import { useList } from '../api/hooks';
import { selectPeople, selectUser } from '../state/signInSlice';
import { callingName } from './callingName';
import { listMyTeams, readAccount } from './endpoints';

/** Whoever is signed in, or null for a guest. */
export const useUser = () => useSelector(selectUser);

/** What to greet the user by, or null for a guest. */
export function useCallingName() {
  const user = useUser();
  const family = useSelector(selectPeople).map(person => person.user);
  return user && callingName(user, family);
}

/** Whether the user is a member whom the federation has validated. */
export const useIsMember = () => holdsRole(useUser(), MEMBER_ROLES);

/** The user's places in rosters, as `{teamId, role}`. */
export function useMyTeams() {
  return useList(listMyTeams, undefined, { skip: !holdsRole(useUser(), TEAM_ROLES) }).data ?? [];
}

/** The user, kept in step with the server so that a validation shows without signing in again. */
export function useFreshUser() {
  const user = useUser();
  // account/followFamily.js takes in each answer.
  readAccount.useQuery(undefined, { skip: !user });
  return user;
}
