import { DEFAULT_TABLE } from '@pelota/rules/tableRules';

/** How a table of this kind of competition is ordered. */
export const orderNote = kind =>
  `${kind === 'cup' ? 'Whoever went furthest in the cup comes first. ' : ''}A win is ${DEFAULT_TABLE.points.win} points and a loss 0. Level points are parted by set difference, then by points difference. Those still level share a place.`;
