import { defineEndpoints, list, read } from '../api';

export const { readFederation, readAccount, listMyTeams } = defineEndpoints({
  readFederation: read(() => '/federation'),
  readAccount: read(() => '/me'),
  listMyTeams: list(() => '/me/teams'),
});
