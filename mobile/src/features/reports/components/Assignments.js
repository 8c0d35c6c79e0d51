import { t } from '@pelota/rules/language';
import { OFFICIAL_TITLES, teamIdsOf } from '@pelota/rules/match/matches';
import { compareText } from '@pelota/rules/text/names';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useList } from '../../../api/hooks';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { MatchCard } from '../../../components/match/MatchCard';
import { Note } from '../../../components/Text';
import { layout } from '../../../theme';
import { useDraftSync } from '../drafts/DraftSyncProvider';
import { isOnlyHere, useDeviceDrafts } from '../drafts/useDeviceDrafts';
import { listAssignments } from '../endpoints';
import { isDue } from '../ownMatch';

const sentBackSince = (held, match) =>
  held.name === 'signed' && held.revision < match.reportRevision;

/**
 * The user's unsigned matches as a list read, each with the `held` summary of this phone's copy. A
 * draft that only this phone has is always listed, and with no signal so is every stored match.
 */
export function useAssignments(options) {
  const read = useList(listAssignments, {}, options);
  const held = useDeviceDrafts();
  const { draftSync } = useDraftSync();
  const listed = (read.data ?? []).map(match => ({
    ...match,
    held: held.find(each => each.match.id === match.id && !sentBackSince(each, match)),
  }));

  // With the revision, so that a report that is sent back is asked for again.
  const lacking = listed
    .filter(match => !match.held && teamIdsOf(match).every(Boolean))
    .map(match => [match.id, match.reportRevision])
    .join();
  useEffect(() => {
    if (lacking) draftSync?.fetchAll();
  }, [lacking, draftSync]);

  const unreachable = Boolean(read.error || read.copyFrom);
  const others = held.filter(
    each => (unreachable || isOnlyHere(each)) && !listed.some(match => match.id === each.match.id),
  );
  const data = [
    ...listed,
    ...others.map(each => ({ ...each.match, forOwnTeam: each.forOwnTeam, held: each })),
  ]
    .filter(match => match.held?.name !== 'signed')
    .sort((a, b) => compareText(a.scheduledAt, b.scheduledAt));
  return read.data || data.length ? { ...read, data, error: undefined } : read;
}

const hasDraft = match =>
  match.held ? match.held.name !== 'ready' : match.reportStatus === 'draft';

/** A team's own match asks for its report only from its day on. */
export const needsReport = match => !match.forOwnTeam || isDue(match) || hasDraft(match);

function actionOn(match) {
  if (match.held?.name === 'stranded') return t('See your unsent copy');
  if (hasDraft(match)) return t('Continue report');
  return match.forOwnTeam ? t('Report the result') : t('Start report');
}

/** The foot of an assignment's card: whose duty it is, how far its report has come, and the way to it. */
export function ReportButton({ match }) {
  const navigation = useNavigation();
  const duty = match.forOwnTeam ? t('The teams report') : OFFICIAL_TITLES[match.officialRole];
  return (
    <>
      <View style={layout.wrap}>
        <Note style={layout.grow}>{match.held?.name !== 'stranded' && duty}</Note>
        {match.status === 'reported' && match.reportStatus === 'draft' && (
          <Badge title={t('Reopened|report')} tone="caution" />
        )}
        {match.held && <Badge title={match.held.title} tone={match.held.tone} />}
      </View>
      {needsReport(match) && (
        <Button
          small
          title={actionOn(match)}
          icon="scoreboard-outline"
          onPress={() => navigation.navigate('Report', { id: match.id })}
        />
      )}
    </>
  );
}

export function AssignmentCard({ match }) {
  const navigation = useNavigation();
  return (
    <MatchCard match={match} onPress={() => navigation.navigate('Report', { id: match.id })}>
      {match.reportStatus !== 'signed' && <ReportButton match={match} />}
    </MatchCard>
  );
}
