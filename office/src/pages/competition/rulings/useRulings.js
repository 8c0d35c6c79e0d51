import { useList } from '../../../api.js';

/** The rulings that stand in a competition, or none until they are read. */
export const useRulings = competitionId =>
  useList(`/competitions/${competitionId}/rulings`).data ?? [];
