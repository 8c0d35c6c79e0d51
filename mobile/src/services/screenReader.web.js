/** A browser does not tell whether a screen reader is on. */
export const useScreenReader = () => false;

/** A browser itself announces whatever has the role "alert" or "status". */
export function useAnnouncement() {}

export function markLanguage(language) {
  document.documentElement.lang = language;
}
