import { isNeedless } from '@pelota/rules/competition/ties';
import { tieLine } from '@pelota/rules/competition/tieText';
import { t } from '@pelota/rules/language';
import { spellScore } from '@pelota/rules/match/games';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MatchCard } from '../../../components/match/MatchCard';
import { Note } from '../../../components/Text';
import { gap, layout } from '../../../theme';
import { showShortDay } from '../../../utils/dates';
import { asMatch, legsOf } from '../tie';

function Leg({ title, matches: [first], score }) {
  const unplayed = isNeedless(first)
    ? t('Not needed|a third leg')
    : showShortDay(first.scheduledAt);
  return (
    <View style={layout.row}>
      <Note style={layout.fill}>{[title, first.venue].filter(Boolean).join(' · ')}</Note>
      <Note tone={score ? 'bright' : 'muted'}>{score ? spellScore(score) : unplayed}</Note>
    </View>
  );
}

/** A tie of several matches as one card of a list: the matches that each side has won, its state, and its legs. */
export function TieSummary({ tie, followedId }) {
  const navigation = useNavigation();
  const line = tieLine(tie);
  return (
    <MatchCard
      inCompetition
      // With no id it follows no live score, which would be that of its first match alone.
      match={{ ...asMatch(tie), id: null, sets: line ? [tie.wins] : [] }}
      caption={line}
      followedId={followedId}
      onPress={() => navigation.push('Tie', { id: tie.matchId })}
    >
      <View style={styles.legs}>
        {legsOf(tie).map(leg => (
          <Leg key={leg.title} {...leg} />
        ))}
      </View>
    </MatchCard>
  );
}

const styles = StyleSheet.create({ legs: { gap: gap.x1, pointerEvents: 'none' } });
