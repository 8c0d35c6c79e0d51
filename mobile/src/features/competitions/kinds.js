export const KINDS = {
  league: { title: 'Leagues', icon: 'trophy', tabs: ['standings', 'results', 'rankings'] },
  cup: { title: 'Cups', icon: 'tournament', tabs: ['bracket', 'results', 'standings', 'rankings'] },
  individual: { title: 'Individual', icon: 'medal', tabs: ['rankings', 'results', 'standings'] },
};

export const describeCompetition = ({ format, category, season }) =>
  `${format.discipline} · ${category} · ${season}`;
