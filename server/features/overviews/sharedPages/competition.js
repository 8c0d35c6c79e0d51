import { openingStage } from '@pelota/rules/competition/qualifying';
import { shortRoundTitle, stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { TAB_TITLES, scopeLine, tabsOf } from '@pelota/rules/screens/competition';
import { labelled, withSemicolons } from '@pelota/rules/text/punctuation';
import { markup } from '../../../services/page.js';
import { matchCard, matchSummary } from './match.js';
import { dotted, pills, screen, tabs } from './parts.js';
import { drawTable, leaders } from './table.js';

const IN_A_SUMMARY = 3;

async function loadTable(read, id, shown) {
  const stage = shown?.kind === 'groups' ? shown : undefined;
  const [standings, { items: rulings }] = await Promise.all([
    read(`/competitions/${id}/standings`, { stageId: stage?.id }),
    read(`/competitions/${id}/rulings`),
  ]);
  return { table: { stage, standings, rulings } };
}

async function loadRound(read, id, stage) {
  const { items: rounds } = await read(`/competitions/${id}/rounds`, { stageId: stage?.id });
  const round = rounds.find(each => each.current)?.round;
  if (!round) return { matches: [] };
  const { items } = await read('/matches', { stageId: stage?.id, round });
  return { rounds, matches: items.toSorted((a, b) => a.group - b.group) };
}

/** A knockout's latest results or, until it has one, its first matches. */
async function loadResults(read, id, stage) {
  if (!stage) return { matches: [] };
  const inState = async state => (await read('/matches', { stageId: stage.id, state })).items;
  const results = await inState('reported');
  return { matches: results.length ? results : await inState('open') };
}

/** The bracket and the podium are drawings, so their tabs have the results and the table that they are drawn from. */
const LOADS = {
  standings: loadTable,
  rankings: loadTable,
  results: loadRound,
  bracket: loadResults,
};

async function load(read, id, query) {
  const [competition, { items: stages }] = await Promise.all([
    read(`/competitions/${id}`),
    read(`/competitions/${id}/stages`),
  ]);
  const stage = stages.find(each => each.id === query.stageId) ?? openingStage(stages);
  const names = tabsOf(competition, stage, stages);
  const tab = names.includes(query.tab) ? query.tab : names[0];
  return { competition, stages, stage, names, tab, ...(await LOADS[tab](read, id, stage)) };
}

function summaryOf({ competition, table, matches }, now) {
  if (competition.championName) return labelled(t('Champion'), competition.championName);
  const lines = table ? leaders(table) : matches.map(match => matchSummary(match, now));
  return withSemicolons(lines.slice(0, IN_A_SUMMARY));
}

function draw(loaded, now) {
  const { competition, stages, stage, names, tab, table, rounds, matches } = loaded;
  const above = [
    stages.length > 1 &&
      markup`<div class="stages">${pills(stages.map(stageTitle), stages.indexOf(stage))}</div>`,
    tabs(
      names.map(name => TAB_TITLES[name]),
      names.indexOf(tab),
    ),
    rounds &&
      pills(
        rounds.map(shortRoundTitle),
        rounds.findIndex(each => each.current),
      ),
  ];
  return {
    title: competition.name,
    description: dotted(summaryOf(loaded, now), scopeLine(competition)),
    body: screen(
      { title: competition.name, subtitle: scopeLine(competition), above },
      table ? drawTable(competition, stages, table) : matches.map(match => matchCard(match, now)),
    ),
  };
}

export const competitionPage = { load, draw };
