/** A browser does not tell whether a screen reader is on. */
export const useScreenReader = () => false;
