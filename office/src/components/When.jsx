import { useClock } from '../time.js';

export const When = ({ at }) => useClock().show(at);
