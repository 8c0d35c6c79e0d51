import { t } from '@pelota/rules/language';
import { Note } from '../../../components/Text';

export const AboutLevels = props => (
  <Note {...props}>
    {t(
      'A level says how well you play. The middle is 1000. It goes up when you score more than expected against those rivals, and down when you score less, so a close loss to a far better side can raise it. For your first 5 matches it is provisional: only a first guess.',
    )}
  </Note>
);
