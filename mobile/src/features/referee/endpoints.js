import { defineEndpoints, list } from '../../api';

export const { listAvailability } = defineEndpoints({
  listAvailability: list(() => '/me/availability'),
});

export const markDay = (date, available) => ({
  method: 'PUT',
  url: `/me/availability/${date}`,
  data: { available },
});
