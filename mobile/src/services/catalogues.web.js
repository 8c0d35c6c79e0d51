export { loadCatalogue } from '@pelota/rules/languages/browser';
