import { marked, t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../theme';

const CALL_UPS = {
  called: { title: marked('Called up|player'), tone: 'brand' },
  confirmed: { title: marked('Confirmed|call-up'), tone: 'good', icon: 'check-bold' },
  declined: { title: marked('Declined|call-up'), tone: 'bad' },
};

function surveyBadge(survey) {
  if (!survey) return { title: t('Survey not answered'), tone: 'muted' };
  return survey.available
    ? { title: t('Available|player'), tone: 'good' }
    : { title: t('Not available|player'), tone: 'bad' };
}

/** One person's survey answer and call-up. */
export function AnswerBadges({ survey, callUp }) {
  return (
    <View style={styles.badges}>
      {(survey || callUp !== 'confirmed') && <Badge {...surveyBadge(survey)} />}
      {callUp && <Badge {...CALL_UPS[callUp]} title={t(CALL_UPS[callUp].title)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { ...layout.wrap, pointerEvents: 'none' },
});
