import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../theme';

const CALL_UPS = {
  called: { title: 'Called up', tone: 'brand' },
  confirmed: { title: 'Confirmed', tone: 'good', icon: 'check-bold' },
  declined: { title: 'Declined', tone: 'bad' },
};

function surveyBadge(survey) {
  if (!survey) return { title: t('Survey not answered'), tone: 'muted' };
  return survey.available
    ? { title: t('Available'), tone: 'good' }
    : { title: t('Not available'), tone: 'bad' };
}

/** One person's survey answer and call-up. */
export function AnswerBadges({ survey, callUp }) {
  return (
    <View style={styles.badges}>
      {(survey || callUp !== 'confirmed') && <Badge {...surveyBadge(survey)} />}
      {callUp && <Badge {...CALL_UPS[callUp]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { ...layout.wrap, pointerEvents: 'none' },
});
