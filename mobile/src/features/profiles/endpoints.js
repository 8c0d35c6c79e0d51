import { defineEndpoints, list, read } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { readTeam, readPlayer, readLevels, listPlayerMatches, listFavorites } =
  defineEndpoints({
    readTeam: read(id => `/teams/${id}`),
    readPlayer: read(id => `/players/${id}/stats`),
    readLevels: read(({ id, ...params }) => ({ url: `/players/${id}/levels`, params })),
    listPlayerMatches: list(({ id, ...params }) => ({ url: `/players/${id}/matches`, params })),
    listFavorites: list(() => '/me/favorites', NO_RESULTS),
  });

export const starTeam = (id, starred) => ({
  method: starred ? 'PUT' : 'DELETE',
  url: `/me/favorites/${id}`,
  data: {},
});
