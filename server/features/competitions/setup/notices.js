export default {
  'table.changed': ({ name }) => [
    'New table rules',
    `The points or tiebreaks of ${name} have changed. Check your place.`,
  ],
};
