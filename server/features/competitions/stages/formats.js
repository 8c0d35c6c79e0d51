import { stageFormat } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { formatErrors } from '@pelota/rules/match/formats';
import { matchTitle } from '@pelota/rules/match/matches';
import { playHasBegun } from '@pelota/rules/match/state';
import { labelled } from '@pelota/rules/text/punctuation';
import { conflict } from '../../../http/errors.js';
import { formatAmong } from '../facts/competition.js';
import { referredTo } from '../matches/changes.js';
import { getMatch } from '../matches/matches.js';

/** What is wrong with a stage's format, in a competition of this `format`. */
export const stageFormatErrors = (format, stage) =>
  Object.fromEntries(
    Object.entries(formatErrors(stageFormat(format, stage))).map(([field, fault]) => [
      field,
      labelled(stageTitle(stage), fault),
    ]),
  );

/** Refuses if any match has been scored, in one `stage` or in the whole competition. */
export async function assertFormatFree(db, facts, stage) {
  const matches = facts.matches.filter(({ stageId }) => !stage || stageId === stage.id);
  const scored = await referredTo(db, facts, 'signedReports');
  for (const { kind, matchId } of facts.rulings) if (kind === 'result') scored.add(matchId);
  if (matches.some(({ id }) => scored.has(id)))
    throw conflict(
      'format_fixed',
      t('The format cannot change once a report is signed or a result entered.'),
    );
  const inPlay = matches.find(
    match =>
      !match.calledOff && playHasBegun(facts.drafts.get(match.id), formatAmong(facts, match)),
  );
  if (inPlay)
    throw conflict(
      'format_fixed',
      t('The format cannot change while {{match}} is in progress.', {
        match: matchTitle(await getMatch(db, inPlay.id)),
      }),
    );
}
