import { defineEndpoints, list } from '../../api';

export const { listNotifications } = defineEndpoints({
  listNotifications: list(() => '/me/notifications'),
});
