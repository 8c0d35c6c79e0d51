import { RULING_TITLES, describeRuling } from '@pelota/rules/competition/rulings';
import { t } from '@pelota/rules/language';

export default {
  'ruling.made': ruling => [
    RULING_TITLES[ruling.kind],
    ruling.replaced
      ? t('{{ruling}} {{reason}} It replaces this earlier ruling: {{replaced}}', {
          ruling: describeRuling(ruling),
          replaced: describeRuling(ruling.replaced),
          reason: ruling.reason,
        })
      : `${describeRuling(ruling)} ${ruling.reason}`,
  ],
  'ruling.revoked': ruling => [
    t('Ruling revoked'),
    t('This no longer holds: {{ruling}} {{reason}}', {
      ruling: describeRuling(ruling),
      reason: ruling.reason,
    }),
  ],
};
