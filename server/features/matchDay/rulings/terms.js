// A ruling's terms are its `stageId` and the fields of its kind. One on a match also has that match's
// two teams, and a withdrawal from a knockout has `wonIds`: the matches that it had won unplayed,
// and whether it `hadWon` the knockout. An order there `decidesTie`.
// One that took another's place has its id as `replaces`.
import { sanctionsOf } from '@pelota/rules/competition/derive/sanctions';
import { RULING_KINDS } from '@pelota/rules/competition/rulings';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { signingErrors } from '@pelota/rules/report/checks';
import { contentOf, emptyContent } from '@pelota/rules/report/content';
import { assertValid, conflict, invalid } from '../../../http/errors.js';
import { formatAmong } from '../../competitions/facts/competition.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { unlistableErrors } from '../reports/players.js';
import { prefillOf } from '../reports/prefill.js';
import { findSigned } from '../reports/versions.js';
import { asItStands } from './asItStands.js';

function stageOf({ stages }, stageId) {
  const stage = stageId || stages.length > 1 ? stages.find(({ id }) => id === stageId) : stages[0];
  if (!stage) throw invalid({ stageId: t("Say which of the competition's stages this is for.") });
  return stage;
}

function assertInStage({ standing, stage }, teamIds, field) {
  if (!teamIds.every(teamId => standing.derivedOf(stage).levels.has(teamId)))
    throw invalid({ [field]: t('This team is not in {{stage}}.', { stage: stageTitle(stage) }) });
}

function assertHasTable(stage) {
  if (stage.kind !== 'groups') throw invalid({ stageId: t('A knockout has no table points.') });
}

function sidesToDecide({ rulings }, { id, homeTeamId, awayTeamId, annulled }) {
  if (!homeTeamId || !awayTeamId)
    throw conflict('sides_undecided', t('A match can be ruled on once both sides are known.'));
  if (annulled) throw conflict('match_annulled', t('This match is annulled by a withdrawal.'));
  if (rulings.some(({ kind, matchId }) => matchId === id && kind !== 'replacement'))
    throw conflict(
      'already_ruled',
      t('This match already has an award or an entered result. Correct or revoke that.'),
    );
  return { homeTeamId, awayTeamId };
}

/** Each refuses what cannot be, and gives any terms that it adds. */
const CHECKS = {
  award: ({ facts, match }) => sidesToDecide(facts, match),

  async result({ db, facts, match, replaced }, terms) {
    const sides = sidesToDecide(facts, match);
    if (await findSigned(db, match.id))
      throw conflict(
        'report_signed',
        t('This match has a signed report. Reopen or withdraw that.'),
      );
    const format = formatAmong(facts, match);
    const kept = (replaced?.matchId === match.id && replaced.starters) || [];
    const content = contentOf({
      ...emptyContent(),
      ...terms,
      starters: terms.starters ?? (kept.length ? kept : await prefillOf(db, match, format)),
    });
    assertValid({
      ...(await unlistableErrors(db, content, {
        officials: await officialsOf(db, match.id),
        report: { ...emptyContent(), starters: kept },
      })),
      ...signingErrors(content, format, match),
    });
    const { winner, starters } = content;
    return { ...sides, winner, starters };
  },

  deduction({ standing, stage }, { teamId }) {
    assertHasTable(stage);
    assertInStage({ standing, stage }, [teamId], 'teamId');
  },

  withdrawal({ facts, standing, stage }, { teamId, results }) {
    assertInStage({ standing, stage }, [teamId], 'teamId');
    if (
      sanctionsOf(
        teamId,
        facts.rulings.filter(({ stageId }) => stageId === stage.id),
      ).withdrawn
    )
      throw conflict('already_withdrawn', t('This team has already withdrawn.'));
    if (stage.kind === 'groups') return { results };
    // An opponent that withdrew after the replaced withdrawal keeps the tie that it won by it.
    const claimed = facts.rulings.flatMap(ruling => ruling.wonIds ?? []);
    const walkedOver = ({ id, stageId, reportWaived, result, ...match }) =>
      stageId === stage.id &&
      reportWaived &&
      result &&
      !claimed.includes(id) &&
      teamIdsOf(match).includes(teamId);
    return {
      results: 'keep',
      wonIds: standing.matches.filter(walkedOver).map(({ id }) => id),
      hadWon: standing.derivedOf(stage).champion === teamId,
    };
  },

  replacement({ facts, standing, stage, match }, { teamId, byTeamId }) {
    if (stage.kind !== 'knockout')
      throw invalid({ matchId: t('A team can be replaced only in a knockout.') });
    if (!teamIdsOf(match).includes(teamId))
      throw invalid({ teamId: t('This team is not in the match.') });
    const name = facts.teams.find(({ id }) => id === byTeamId)?.name;
    if (!name || teamIdsOf(match).includes(byTeamId))
      throw invalid({
        byTeamId: t('Choose another team of the competition: a reserve, or one that is out.'),
      });
    if (sanctionsOf(byTeamId, facts.rulings).withdrawn)
      throw invalid({ byTeamId: t('{{name}} has withdrawn.', { name }) });
    if (standing.stillIn.has(byTeamId))
      throw invalid({
        byTeamId: t(
          '{{name}} is still in the competition. Choose a reserve, or a team that is out.',
          { name },
        ),
      });
  },

  order({ standing, stage }, { teamIds }) {
    if (stage.kind === 'groups') return assertInStage({ standing, stage }, teamIds, 'teamIds');
    const { rounds, thirdPlace } = standing.derivedOf(stage);
    const theirs = [...rounds.flat(), thirdPlace].filter(
      tie => tie && [tie.home, tie.away].every(id => teamIds.includes(id)),
    );
    if (theirs.some(tie => tie.decidedBy === 'ruling'))
      throw conflict(
        'already_ruled',
        t('A ruling has already decided this tie. Revoke it to decide otherwise.'),
      );
    if (teamIds.length !== 2 || !theirs.some(tie => tie.level))
      throw invalid({
        teamIds: t('In a knockout, an order names the two teams of a tie that has ended level.'),
      });
    return { decidesTie: true };
  },
};

/** The terms of the ruling that a request asks for, checked against a competition's facts, which any `replaced` one has left. */
export async function termsOf({ db }, facts, request, replaced) {
  const { needs, defaults } = RULING_KINDS[request.kind];
  const terms = { ...defaults };
  for (const field of [...needs, ...Object.keys(terms)]) {
    if (request[field] !== undefined) terms[field] = request[field];
    else if (needs.includes(field))
      throw invalid({ [field]: t('A ruling of this kind needs {{field}}.', { field }) });
  }
  const standing = await asItStands(db, facts);
  const match = standing.matches.find(({ id }) => id === terms.matchId);
  if (terms.matchId && !match)
    throw invalid({ matchId: t('This match is not in the competition.') });
  const stage = stageOf(facts, match?.stageId ?? request.stageId);
  return {
    ...terms,
    stageId: stage.id,
    ...(await CHECKS[request.kind]({ db, facts, standing, stage, match, replaced }, terms)),
  };
}
