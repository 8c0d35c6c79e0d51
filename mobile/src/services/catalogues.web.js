import { addCatalogue, hasCatalogue } from '@pelota/rules/language';
import ADDRESSES from 'virtual:catalogues';
import { http, isFromServer } from './server';

/** Fetches a language's messages, unless they are here. Gives whether they now are. */
export async function loadCatalogue(language) {
  if (hasCatalogue(language)) return true;
  const fetchIt = () => http.get(ADDRESSES[language]).catch(() => null);
  const reply = await fetchIt();
  if (isFromServer(reply)) addCatalogue(language, reply.data);
  // The service worker keeps only what is fetched once it runs, which on a first visit is later.
  navigator.serviceWorker?.addEventListener('controllerchange', fetchIt, { once: true });
  return hasCatalogue(language);
}
