import { defineEndpoints, list, read } from '../api';
import { NO_RESULTS } from '../api/follows';

export const { readFederation, readAccount, listMyTeams } = defineEndpoints({
  readFederation: read(() => '/federation', NO_RESULTS),
  readAccount: read(() => '/me', NO_RESULTS),
  listMyTeams: list(() => '/me/teams', NO_RESULTS),
});
