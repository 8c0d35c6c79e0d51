import { useClock } from '../time.js';

export const When = ({ at }) => <time dateTime={at}>{useClock().show(at)}</time>;
