import { useDebounce } from 'use-debounce';
import { useList } from '../../api.js';

const LONGEST_SEARCH = 100;

/** All the members that one filter finds, once typing pauses. With no value it finds none. */
export function useMembers(filter, value) {
  const [settled] = useDebounce(value ? value.slice(0, LONGEST_SEARCH) : '', 200);
  const { data } = useList('/staff/users', { [filter]: settled }, { whole: true, skip: !settled });
  return (settled && data) || [];
}
