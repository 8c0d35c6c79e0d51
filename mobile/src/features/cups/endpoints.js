import { defineEndpoints, read } from '../../api';
import { OF_COMPETITION } from '../../api/follows';

export const { readBracket } = defineEndpoints({
  readBracket: read(
    ({ id, stageId }) => ({
      url: `/competitions/${id}/bracket`,
      params: { stageId },
    }),
    OF_COMPETITION,
  ),
});
