import { roundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { headlineOf, needsMark, resultLine } from '@pelota/rules/screens/match';
import { StyleSheet, View } from 'react-native';
import { useLiveScore } from '../../api/live';
import { corner, gap } from '../../theme';
import { showTime } from '../../utils/dates';
import { useNarrow } from '../../utils/useNarrow';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ProfileLink } from '../player/ProfileLink';
import { Note, Text } from '../Text';
import { MatchBadge } from './MatchCard';

function Headline({ match }) {
  const [score, unit] = headlineOf(match);
  return (
    <>
      <Text
        size={score.length > 4 ? 24 : 30}
        weight="ExtraBold"
        tone={match.ending ? 'bright' : 'faint'}
        centred
      >
        {score}
      </Text>
      {unit && <Unit>{unit}</Unit>}
    </>
  );
}

const Unit = props => <Text kind="tag" tone="muted" centred {...props} />;

function LiveScore({ match, live }) {
  const { sets } = live;
  const set = sets[sets.length - 1];
  return (
    <>
      <View
        accessible
        role="status"
        aria-label={t('Live score: {{score}}', { score: scoreLine(live) })}
        style={styles.live}
      >
        <Text size={64} centred style={styles.half}>
          {set.home}
        </Text>
        <Text size={30} tone="faint">
          –
        </Text>
        <Text size={64} centred style={styles.half}>
          {set.away}
        </Text>
      </View>
      <Unit>
        {sets.length > 1
          ? t('Points in set {{number}}', { number: sets.length })
          : t('Points|scored')}
      </Unit>
      {sets.slice(0, -1).map(({ home, away }, index) => (
        <Text key={index} kind="cell" centred>
          {t('{{name}} won set {{number}} ({{home}}-{{away}}).', {
            name: sideOf(match, home > away ? 'home' : 'away').name,
            number: index + 1,
            home,
            away,
          })}
        </Text>
      ))}
    </>
  );
}

const UnsignedScore = ({ live }) => (
  <>
    <Text size={30} weight="ExtraBold" role="status" centred>
      {scoreLine(live)}
    </Text>
    <Unit>{MATCH_STATE_TITLES.unsigned}</Unit>
  </>
);

/** The top of a match's screens: both sides, and the result, the unofficial score or the date. */
export function MatchHero({ match }) {
  const narrow = useNarrow();
  const live = useLiveScore(match);
  const [home, away] = SIDES.map(side => {
    const { name, ...ids } = sideOf(match, side);
    const won = match.winner === side;
    return (
      <ProfileLink
        key={side}
        {...ids}
        disabled={!ids.teamId}
        style={[styles.side, !narrow && styles.half]}
      >
        <Avatar name={ids.teamId ? name : '?'} size={56} ring={won && 'brand'} />
        <Text kind="name" tone={won ? 'brand' : 'bright'} centred>
          {name}
        </Text>
        {won && (
          <Text kind="tag" tone="muted">
            {t('Winner')}
          </Text>
        )}
      </ProfileLink>
    );
  });
  const result = resultLine(match);
  return (
    <Card style={styles.hero}>
      <Text kind="tag" tone="brand" centred>
        {match.competitionName} · {roundTitle(match)}
      </Text>
      {live && <MatchBadge live={live} />}
      {live?.state === 'playing' && <LiveScore match={match} live={live} />}
      {live?.state === 'unsigned' && <UnsignedScore live={live} />}
      <View style={[styles.sides, !narrow && styles.abreast]}>
        {home}
        <View style={!narrow && styles.between}>{!live && <Headline match={match} />}</View>
        {away}
      </View>
      {result && (
        <Text kind="heading" centred>
          {result}
        </Text>
      )}
      {!live && needsMark(match) && <MatchBadge match={match} />}
      <Note centred>{[showTime(match.scheduledAt), match.venue].filter(Boolean).join(' · ')}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', borderRadius: corner.control, paddingVertical: gap.x5 },
  sides: { alignSelf: 'stretch', gap: gap.x5, marginVertical: gap.x2 },
  abreast: { flexDirection: 'row' },
  side: { alignItems: 'center', justifyContent: 'flex-start', gap: gap.x1 },
  half: { flex: 1 },
  live: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  between: { position: 'absolute', top: gap.x2, left: 0, right: 0, pointerEvents: 'none' },
});
