import { defineEndpoints, list, write } from '../../api';

export const { listAvailability, markDay } = defineEndpoints({
  listAvailability: list(() => '/me/availability'),
  markDay: write('PUT', ({ date }) => `/me/availability/${date}`),
});
