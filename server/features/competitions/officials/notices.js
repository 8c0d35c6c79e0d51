import { matchTitle } from '@pelota/rules/matches';
import { roundTitle } from '@pelota/rules/stageText';

export default {
  'official.appointed': ({ match }) => [
    'New assignment',
    match.homeName && match.awayName
      ? matchTitle(match)
      : `${match.competitionName}, ${roundTitle(match)}`,
  ],
};
