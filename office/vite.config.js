import { OFFICE_SOURCES } from '../scripts/messages/scan.js';
import { catalogues, compressed, webFonts } from '../scripts/webAssets.js';

export default {
  base: '/office/',
  plugins: [webFonts(), catalogues(OFFICE_SOURCES), compressed()],
  build: {
    chunkSizeWarningLimit: 800,
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
};
