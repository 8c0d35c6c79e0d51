import { defineEndpoints, list, write } from '../../api';

export const { listLicenses, listCategories, applyForLicense, renewLicense } = defineEndpoints({
  listLicenses: list(() => '/me/licenses'),
  listCategories: list(() => '/categories'),
  applyForLicense: write('POST', () => '/licenses'),
  renewLicense: write('POST', ({ id }) => `/licenses/${id}/renew`),
});
