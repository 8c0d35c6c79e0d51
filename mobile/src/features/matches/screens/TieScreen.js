import { tieLine } from '@pelota/rules/competition/tieText';
import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { matchTitle, sideOf } from '@pelota/rules/match/matches';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../../api/hooks';
import { Card } from '../../../components/Card';
import { MatchCard } from '../../../components/match/MatchCard';
import { ReadPage } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShareButton } from '../../../components/ShareButton';
import { Note, Text } from '../../../components/Text';
import { corner, layout } from '../../../theme';
import { readTie } from '../endpoints';
import { asMatch, legsOf } from '../tie';

function Standing({ tie }) {
  const line = tieLine(tie);
  return (
    <Card style={styles.standing}>
      {SIDES.map(side => {
        const tone = tie.winner === side ? 'brand' : 'bright';
        return (
          <View key={side} style={layout.row}>
            <View style={layout.fill}>
              <Text kind="heading" tone={tone}>
                {sideOf(tie, side).name}
              </Text>
              {Boolean(tie[`${side}Players`]) && <Note>{tie[`${side}Players`]}</Note>}
            </View>
            <Text size={30} weight="ExtraBold" tone={line ? tone : 'faint'}>
              {line ? tie.wins[side] : '–'}
            </Text>
          </View>
        );
      })}
      {Boolean(line) && (
        <Text kind="label" tone={tie.level ? 'caution' : 'muted'}>
          {line}
        </Text>
      )}
    </Card>
  );
}

/** Under its leg's heading, a match needs only its own name, or else its round's. */
const inLeg = match => ({
  ...match,
  ...(match.nameInTie ? { roundKey: null, stageKey: null, round: match.nameInTie } : { legs: 1 }),
});

function Legs({ tie }) {
  const legs = legsOf(tie);
  return (
    <>
      <Standing tie={tie} />
      {legs.map(({ title, matches }) => (
        <Section key={title} title={title || t('Matches')}>
          {matches.map(match => (
            <MatchCard key={match.id} match={inLeg(match)} inCompetition />
          ))}
        </Section>
      ))}
      <Note tone="faint">
        {t('The tie goes to whoever wins more matches, then more sets, then more points.')}
        {legs.length === 3 &&
          ` ${t('A third leg is played only if the sides are level on matches.')}`}
      </Note>
    </>
  );
}

/** A tie of several matches. Its `id` is that of any of them. */
export function TieScreen({ route: { params } }) {
  const read = useRead(readTie, params.id);
  const tie = read.data && asMatch(read.data);
  const first = tie?.matches?.[0];
  return (
    <Screen
      title={tie?.round ?? t('Matches')}
      subtitle={first?.competitionName}
      actions={tie && <ShareButton title={matchTitle(tie)} path={`/ties/${params.id}`} />}
    >
      <ReadPage read={read}>
        {() => (first ? <Legs tie={tie} /> : <MatchCard match={tie} inCompetition />)}
      </ReadPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ standing: { borderRadius: corner.control } });
