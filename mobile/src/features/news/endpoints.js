import { defineEndpoints, list, read } from '../../api';

export const { listNews, readNewsItem } = defineEndpoints({
  listNews: list(() => '/news'),
  readNewsItem: read(id => `/news/${id}`),
});
