import { defineEndpoints, list, write } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listNotifications, changeAccount } = defineEndpoints({
  listNotifications: list(() => '/me/notifications', NO_RESULTS),
  changeAccount: write('PATCH', () => '/me'),
});
