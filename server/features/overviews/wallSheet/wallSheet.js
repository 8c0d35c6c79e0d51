import { matchesOf } from '@pelota/rules/competition/drawing/tree';
import { seatsFrom } from '@pelota/rules/competition/qualifying';
import { describeRuling } from '@pelota/rules/competition/rulings';
import { stageFormat } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { attachPdf, openPdf } from '../../../services/pdf.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { toMatch } from '../../competitions/facts/match.js';
import { inState, selectMatches } from '../../competitions/matches/matches.js';
import { readBracket } from '../../competitions/stages/bracket.js';
import { listStages } from '../../competitions/stages/stages.js';
import { readStandings } from '../../competitions/tables/standings.js';
import { listRulings } from '../../matchDay/rulings/rulings.js';
import { planBracket } from './bracketPages.js';
import { printRounds, printTies } from './matchLists.js';
import { Paper } from './paper.js';
import { printTables } from './tables.js';

const STAGE_HEADING = 32;
/** A stage's heading is kept with at least this much of its first table. */
const TABLE_OPENING = 220;

/** All is read before any is drawn, so that a result that comes meanwhile is not in half of it. */
async function readAll(db, id) {
  const competition = await getCompetition(db, id);
  const rows = await inState(selectMatches(db).where('matches.competitionId', '=', id)).execute();
  const matches = rows.map(toMatch);
  const stages = [];
  for (const stage of await listStages(db, id))
    stages.push({
      ...stage,
      matches: matches.filter(match => match.stageId === stage.id),
      ...(stage.kind === 'knockout'
        ? { bracket: await readBracket(db, id, stage.id) }
        : { standings: await readStandings(db, id, stage.id) }),
    });
  return { competition, matches, stages, rulings: await listRulings(db, id) };
}

/** Starts one of several stages, with `height` to follow. Where that fills a page, the page's own head names it. */
function openStage(paper, title, height) {
  paper.section = title;
  paper.makeRoom(height + STAGE_HEADING);
  if (title && paper.roomLeft >= height + STAGE_HEADING) {
    paper.advance(4);
    paper.heading(title, 14);
  }
}

async function printKnockout(paper, { bracket, matches }, title, format) {
  const cup = matchesOf(bracket);
  if (!cup.rounds.length) {
    openStage(paper, title, 20);
    return paper.note(t('No match to play'));
  }
  const { height, print } = planBracket(cup);
  const champion = bracket.rounds
    .at(-1)
    .ties.flatMap(tie => [tie.home, tie.away])
    .find(side => side?.teamId && side.teamId === bracket.championId);
  openStage(paper, title, height);
  await print(paper, { format, champion: champion?.name });
  await printTies(paper, cup, matches);
}

/** A competition for a notice board, in the caller's language. It is cached, so nothing on it may depend on the clock. */
export async function wallSheet({ db, reply, settings, now }, id) {
  const { competition, matches, stages, rulings } = await readAll(db, id);
  const { name, table } = competition;
  const titleOf = stage => (stages.length > 1 ? stageTitle(stage) : null);
  const doc = await openPdf(name, now, { margin: 0, autoFirstPage: false, bufferPages: true });
  const paper = new Paper(doc, {
    title: name,
    subtitle: scopeTitle({ ...competition, discipline: competition.format.discipline }),
    section: stages.length ? titleOf(stages[0]) : null,
    timeZone: settings.timeZone,
  });

  if (!stages.length) paper.heading(t('Not drawn yet'));
  for (const stage of stages) {
    const format = stageFormat(competition.format, stage);
    if (stage.bracket) {
      await printKnockout(paper, stage, titleOf(stage), format);
    } else {
      const onward = seatsFrom(stages, stage.id, rulings);
      openStage(paper, titleOf(stage), TABLE_OPENING);
      await printTables(paper, { stage, standings: stage.standings, onward, table, format });
      await printRounds(paper, stage.matches);
    }
  }
  paper.section = null;
  if (rulings.length) {
    paper.makeRoom(60);
    paper.heading(t('Rulings'));
    for (const ruling of rulings) paper.note(describeRuling(ruling));
  }

  const latest = matches.findLast(match => match.ending === 'played');
  const upTo =
    latest && t('Latest result: {{day}}', { day: paper.date(latest.scheduledAt, 'd MMM yyyy') });
  paper.finish([settings.federationName, upTo].filter(Boolean).join(' · '));
  return attachPdf(reply, [t('Competition'), name, competition.season], doc);
}
