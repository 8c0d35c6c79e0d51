import { defineEndpoints, list } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listAvailability } = defineEndpoints({
  listAvailability: list(() => '/me/availability', NO_RESULTS),
});

export const markDay = (date, available) => ({
  method: 'PUT',
  url: `/me/availability/${date}`,
  data: { available },
});
