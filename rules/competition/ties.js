// A knockout's `ties` are `{legs, finalLegs, matches}`. `matches` names those of one leg, or is null
// for one. Each match has its `leg` of so many `legs`, its `orderInLeg` from 0, and any `nameInTie`.
import { t } from '../language.js';
import { fold } from '../text/names.js';

/** Ties with all their fields, or null where each is a single match. */
export function completeTies(ties) {
  const { legs = 1, finalLegs = legs, matches } = ties ?? {};
  const names = matches?.length ? matches : null;
  return legs > 1 || finalLegs > 1 || names ? { legs, finalLegs, matches: names } : null;
}

export function tiesErrors(ties) {
  const names = (ties?.matches ?? []).map(fold);
  return new Set(names).size < names.length
    ? { 'ties.matches': t('Two matches of a tie cannot have the same name.') }
    : null;
}

export const mostMatches = ties =>
  ties ? Math.max(ties.legs, ties.finalLegs) * (ties.matches?.length ?? 1) : 1;

/** The matches of one round's ties, a list for each leg. */
export function plannedLegs({ ties, rounds }, ofRound) {
  const isLast = !rounds && ofRound.some(tie => tie.slot <= 1);
  const legs = (isLast ? ties?.finalLegs : ties?.legs) ?? 1;
  return Array.from({ length: legs }, (_, index) =>
    ofRound.flatMap(tie =>
      (ties?.matches ?? [null]).map((nameInTie, orderInLeg) => ({
        bracketSlot: tie.slot,
        leg: index + 1,
        legs,
        orderInLeg,
        nameInTie,
      })),
    ),
  );
}

export const isOneOfSeveral = ({ legs, nameInTie }) => legs > 1 || Boolean(nameInTie);

/** Whether a match is of a third leg that the first two have left nothing to decide. */
export const isNeedless = ({ leg, annulled }) => leg === 3 && Boolean(annulled);

export const inTieOrder = (a, b) => a.leg - b.leg || a.orderInLeg - b.orderInLeg;

/** Maps each slot of a knockout to its matches, in playing order. */
export function matchesBySlot(matches) {
  const bySlot = new Map();
  for (const match of matches) {
    const others = bySlot.get(match.bracketSlot);
    bySlot.set(match.bracketSlot, others ? [...others, match].sort(inTieOrder) : [match]);
  }
  return bySlot;
}
