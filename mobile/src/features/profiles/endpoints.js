import { defineEndpoints, list, read, write } from '../../api';

export const {
  readTeam,
  readPlayer,
  listPlayerMatches,
  listFavorites,
  addFavorite,
  removeFavorite,
} = defineEndpoints({
  readTeam: read(id => `/teams/${id}`),
  readPlayer: read(id => `/players/${id}/stats`),
  listPlayerMatches: list(({ id, ...params }) => ({ url: `/players/${id}/matches`, params })),
  listFavorites: list(() => '/me/favorites'),
  addFavorite: write('PUT', ({ id }) => `/me/favorites/${id}`),
  removeFavorite: write('DELETE', ({ id }) => `/me/favorites/${id}`),
});
