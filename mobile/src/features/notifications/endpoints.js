import { defineEndpoints, list } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listNotifications } = defineEndpoints({
  listNotifications: list(() => '/me/notifications', NO_RESULTS),
});
