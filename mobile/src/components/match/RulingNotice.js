import { RULING_TITLES } from '@pelota/rules/competition/rulings';
import { isNeedless } from '@pelota/rules/competition/ties';
import { t } from '@pelota/rules/language';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { Callout } from '../RowCard';
import { Text } from '../Text';

function whatCounts(match) {
  if (match.annulled)
    return match.ending ? t('This match does not count.') : t('This match will not be played.');
  if (match.ruling.kind === 'result' && match.ending !== 'walkover')
    return t('What counts: {{homeName}} {{score}} {{awayName}}', {
      homeName: match.homeName,
      score: scoreLine(match),
      awayName: match.awayName,
    });
  if (match.ending !== 'walkover' || match.ruling.kind === 'replacement') return null;
  return match.winner
    ? t('It counts as a walkover for {{name}}.', { name: sideOf(match, match.winner).name })
    : t('It counts as lost by both.');
}

/** For a match that the federation has ruled on, or that its tie does not need: why, what was played if that is known, and what counts. */
export function RulingNotice({ match, children }) {
  const { ruling, signedScore } = match;
  if (isNeedless(match))
    return (
      <Callout
        tone="caution"
        icon="cancel"
        title={t('The first two legs have decided the tie.')}
        detail={whatCounts(match)}
      />
    );
  if (!ruling) return null;
  const isSetAside = signedScore && ['award', 'result'].includes(ruling.kind);
  const counts = whatCounts(match);
  return (
    <Callout tone="caution" icon="gavel" title={RULING_TITLES[ruling.kind]} detail={ruling.reason}>
      {isSetAside && (
        <Text kind="cell">
          {t('On court: {{homeName}} {{score}} {{awayName}}', {
            homeName: match.homeName,
            score: scoreLine(signedScore),
            awayName: match.awayName,
          })}
        </Text>
      )}
      {counts && <Text kind="cell">{counts}</Text>}
      {children}
    </Callout>
  );
}
