// Whose results can change a read. An endpoint's `follows(arg, data)` gives a competition's id, or
// one of these.
export const ALL = undefined;
/** Whichever the rest of its screen follows. By itself it causes no poll. */
export const WITH_SCREEN = null;

/** The default: the `competitionId` that the read is asked or answered with, or else all. */
export const namedOrAll = (arg, data) =>
  arg?.competitionId ?? (data ? (data.competitionId ?? ALL) : WITH_SCREEN);

/** For a read whose argument is a competition's id, or has it as `id`. */
export const OF_COMPETITION = { follows: arg => arg?.id ?? arg };

/** For a read of one competition, where `find(data)` says which. */
export const ofCompetitionIn = find => ({
  follows: (_, data) => (data ? find(data) : WITH_SCREEN),
});

/** For a read that adds to the match on its screen. */
export const BESIDE_MATCH = { follows: () => WITH_SCREEN };

/** For a read that no result can change. */
export const NO_RESULTS = { follows: null };
