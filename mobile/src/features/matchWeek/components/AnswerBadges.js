import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../theme';

const CALL_UPS = {
  called: { title: 'Called up', tone: 'yellow' },
  confirmed: { title: 'Confirmed', tone: 'green', icon: 'check-bold' },
  declined: { title: 'Declined', tone: 'red' },
};

function surveyBadge(survey) {
  if (!survey) return { title: 'Survey not answered', tone: 'muted' };
  return survey.available
    ? { title: 'Available', tone: 'green' }
    : { title: 'Not available', tone: 'red' };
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
