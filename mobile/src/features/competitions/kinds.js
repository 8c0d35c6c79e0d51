export const KINDS = {
  league: { title: 'Leagues', icon: 'trophy' },
  cup: { title: 'Cups', icon: 'tournament' },
  individual: { title: 'Individual', icon: 'medal' },
};

export const describeCompetition = ({ format, category, season }) =>
  `${format.discipline} · ${category} · ${season}`;
