import { defineEndpoints, read } from '../../api';

export const { readBracket } = defineEndpoints({
  readBracket: read(({ id, stageId }) => ({
    url: `/competitions/${id}/bracket`,
    params: { stageId },
  })),
});
