import { defineEndpoints, list, read } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listNews, readNewsItem } = defineEndpoints({
  listNews: list(() => '/news', NO_RESULTS),
  readNewsItem: read(id => `/news/${id}`, NO_RESULTS),
});
