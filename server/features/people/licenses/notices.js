import { marked, t } from '@pelota/rules/language';
import { categoryTitle } from '@pelota/rules/text/terms';
import { showDay } from '../../../services/calendar.js';

/** A notice has its own sentence for each type of license. */
const byType = (title, sentences) => license => [t(title), sentences(license)[license.type]];

export default {
  'license.approved': byType(marked('License approved'), () => ({
    player: t('The federation has approved your player license.'),
    referee: t('The federation has approved your referee license.'),
    delegate: t('The federation has approved your delegate license.'),
    athlete: t('The federation has approved your athlete license.'),
  })),
  'license.rejected': byType(marked('License rejected'), () => ({
    player: t('The federation has rejected your player license.'),
    referee: t('The federation has rejected your referee license.'),
    delegate: t('The federation has rejected your delegate license.'),
    athlete: t('The federation has rejected your athlete license.'),
  })),
  'license.revoked': byType(marked('License revoked'), () => ({
    player: t('The federation has revoked your player license.'),
    referee: t('The federation has revoked your referee license.'),
    delegate: t('The federation has revoked your delegate license.'),
    athlete: t('The federation has revoked your athlete license.'),
  })),
  'license.newCategory': byType(marked('License changed'), license => {
    const category = categoryTitle(license.category);
    return {
      player: t('The category of your player license is now {{category}}.', { category }),
      referee: t('The category of your referee license is now {{category}}.', { category }),
      delegate: t('The category of your delegate license is now {{category}}.', { category }),
      athlete: t('The category of your athlete license is now {{category}}.', { category }),
    };
  }),
  'license.newExpiry': byType(marked('License changed'), license => {
    const day = showDay(license.expiresAt);
    return {
      player: t('The last day of your player license is now {{day}}.', { day }),
      referee: t('The last day of your referee license is now {{day}}.', { day }),
      delegate: t('The last day of your delegate license is now {{day}}.', { day }),
      athlete: t('The last day of your athlete license is now {{day}}.', { day }),
    };
  }),
  'license.due': byType(marked('License renewal due'), license => {
    const day = showDay(license.expiresAt);
    return {
      player: t('The last day of your player license is {{day}}.', { day }),
      referee: t('The last day of your referee license is {{day}}.', { day }),
      delegate: t('The last day of your delegate license is {{day}}.', { day }),
      athlete: t('The last day of your athlete license is {{day}}.', { day }),
    };
  }),
};
