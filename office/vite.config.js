import { compressed, webFonts } from '../scripts/webAssets.js';

export default {
  base: '/office/',
  plugins: [webFonts(), compressed()],
  build: {
    chunkSizeWarningLimit: 800,
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
};
