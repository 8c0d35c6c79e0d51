import { defineEndpoints, list, read } from '../../api';

export const { readTeam, readPlayer, listPlayerMatches, listFavorites } = defineEndpoints({
  readTeam: read(id => `/teams/${id}`),
  readPlayer: read(id => `/players/${id}/stats`),
  listPlayerMatches: list(({ id, ...params }) => ({ url: `/players/${id}/matches`, params })),
  listFavorites: list(() => '/me/favorites'),
});

export const starTeam = (id, starred) => ({
  method: starred ? 'PUT' : 'DELETE',
  url: `/me/favorites/${id}`,
  data: {},
});
