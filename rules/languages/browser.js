// For the two browser builds, which fetch a language when it is needed.
import ADDRESSES from 'virtual:catalogues';
import { fetchScript } from '../fetchScript.js';
import { addCatalogue, hasCatalogue } from '../language.js';

const TIMEOUT_MS = 8000;

/** Fetches a language, unless it is here. Gives whether it now is. */
export async function loadCatalogue(language) {
  if (hasCatalogue(language)) return true;
  const fetchIt = () => fetchScript(ADDRESSES[language], TIMEOUT_MS);
  const words =
    (await fetchIt()) === 'here' &&
    (await import(/* @vite-ignore */ ADDRESSES[language]).catch(() => null));
  if (words) addCatalogue(language, words.catalogue, words.dates);
  // A service worker keeps only what is fetched once it runs, which on a first visit is later.
  navigator.serviceWorker?.addEventListener('controllerchange', fetchIt, { once: true });
  return Boolean(words);
}
