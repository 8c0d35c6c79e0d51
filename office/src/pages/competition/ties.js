// A knockout's `ties` in a form, where `finalLegs` is null for a final like the other ties.
export const SINGLE_MATCHES = { legs: 1, finalLegs: null, matches: [] };

/** A form's `ties` as the server takes them. */
export const tiesBody = ({ legs, finalLegs, matches }) => ({
  legs: legs ?? 1,
  finalLegs: finalLegs ?? legs ?? 1,
  matches,
});

/** The reverse, for a stage's `ties`. */
export const tiesValues = ties =>
  ties
    ? {
        legs: ties.legs,
        finalLegs: ties.finalLegs === ties.legs ? null : ties.finalLegs,
        matches: ties.matches ?? [],
      }
    : SINGLE_MATCHES;
