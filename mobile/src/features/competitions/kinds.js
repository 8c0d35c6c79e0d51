import { scopeTitle } from '@pelota/rules/seasonRanking';

export const KINDS = {
  league: { title: 'Leagues', icon: 'trophy' },
  cup: { title: 'Cups', icon: 'tournament' },
  individual: { title: 'Individual', icon: 'medal' },
};

export const describeCompetition = competition =>
  scopeTitle({ ...competition, discipline: competition.format.discipline });
