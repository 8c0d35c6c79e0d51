import { defineEndpoints, list, write } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listLicenses, listCategories, applyForLicense, renewLicense } = defineEndpoints({
  listLicenses: list(() => '/me/licenses', NO_RESULTS),
  listCategories: list(() => '/categories', NO_RESULTS),
  applyForLicense: write('POST', () => '/licenses'),
  renewLicense: write('POST', ({ id }) => `/licenses/${id}/renew`),
});
