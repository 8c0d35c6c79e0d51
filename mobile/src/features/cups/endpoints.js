import { defineEndpoints, list, read } from '../../api';

export const { readBracket, listMyTeams } = defineEndpoints({
  readBracket: read(id => `/competitions/${id}/bracket`),
  listMyTeams: list(() => '/me/teams'),
});
