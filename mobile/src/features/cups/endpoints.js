import { defineEndpoints, read } from '../../api';

export const { readBracket } = defineEndpoints({
  readBracket: read(id => `/competitions/${id}/bracket`),
});
