export default {
  base: '/office/',
  build: {
    chunkSizeWarningLimit: 800,
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
};
