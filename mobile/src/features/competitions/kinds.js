import { divisionTitle } from '@pelota/rules/competition/divisions';
import { marked } from '@pelota/rules/language';
import { scopeLine } from '@pelota/rules/screens/competition';

export const KINDS = {
  league: { title: marked('Leagues'), icon: 'trophy' },
  cup: { title: marked('Cups'), icon: 'tournament' },
  individual: { title: marked('Individual'), icon: 'medal' },
};

export const describeCompetition = competition =>
  [competition.division && divisionTitle(competition.division), scopeLine(competition)]
    .filter(Boolean)
    .join(' · ');
