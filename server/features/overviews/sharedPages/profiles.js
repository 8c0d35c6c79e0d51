import { t } from '@pelota/rules/language';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { FIRST_SHOWN, countersOf, wonLine } from '@pelota/rules/screens/profile';
import { honourCard, runLines } from '@pelota/rules/screens/runLine';
import { clubsThenLine, nearestSeason, seasonsOf } from '@pelota/rules/screens/seasons';
import { labelled } from '@pelota/rules/text/punctuation';
import { markup } from '../../../services/page.js';
import {
  avatar,
  badge,
  dotted,
  formCircles,
  note,
  pills,
  rowCard,
  screen,
  section,
  text,
} from './parts.js';

const counters = all =>
  markup`<div class="card counters">${all.map(
    ([label, value, tone = 'bright']) =>
      markup`<div class="fill"><p class="figure ${tone}">${value}</p>${note(label)}</div>`,
  )}</div>`;

function figures(totals) {
  const { matches, sets, points } = countersOf(totals);
  return [counters(matches), markup`<div class="pairs">${counters(sets)}${counters(points)}</div>`];
}

const record = totals => countersOf(totals).matches.map(([label, value]) => labelled(label, value));

const cardList = (title, cards) =>
  cards.length > 0 && markup`<div class="cards">${section(title)}${cards}</div>`;

const winBar = team =>
  markup`<div class="words">${note(wonLine(team))}
<div class="meter"><div style="width:${(100 * team.won) / team.played}%"></div></div></div>`;

export const teamPage = {
  load: (read, id) => read(`/teams/${id}`),
  draw: team => ({
    title: team.name,
    description: dotted(team.competitionName, ...runLines(team).split('\n'), ...record(team)),
    body: screen({ title: t('Team') }, [
      markup`<div class="identity">${avatar(team.name, 80, 'brandDeep')}<div class="fill words">${[
        text('section', 'bright', team.name),
        note(dotted(team.clubName, team.venue)),
        formCircles(team.form, 26),
      ]}</div></div>`,
      team.played > 0 && winBar(team),
      text('tag', 'muted', scopeTitle(team)),
      figures(team),
      rowCard({
        title: team.competitionName,
        detail: runLines(team),
        edge: team.run.state === 'champion' && 'brand',
      }),
      cardList(
        t('Roster'),
        team.members
          .filter(member => member.role === 'player')
          .map(({ fullName }) => rowCard({ title: fullName, lead: avatar(fullName, 36) })),
      ),
    ]),
  }),
};

export const playerPage = {
  load: async (read, id, query) => ({ player: await read(`/players/${id}/stats`), query }),
  draw({ player, query }) {
    const seasons = seasonsOf(player.items);
    const shown = nearestSeason(seasons, query);
    const { totals } = shown ?? player;
    const titles = seasons.map(each => each.title);
    return {
      title: player.fullName,
      description: dotted(player.clubName, shown?.title, ...record(totals)),
      body: screen({ title: t('Player') }, [
        markup`<div class="person centred">${[
          avatar(player.fullName, 96, 'brand'),
          text('figure', 'bright', player.fullName),
          badge({ title: dotted(t('Player'), player.clubName), tone: 'brand' }),
        ]}</div>`,
        cardList(t('Honours'), player.honours.slice(0, FIRST_SHOWN).map(honourCard).map(rowCard)),
        seasons.length > 1
          ? markup`<div class="seasons">${pills(titles, seasons.indexOf(shown))}</div>`
          : text('tag', 'muted', shown?.title),
        note(clubsThenLine(player, shown)),
        figures(totals),
      ]),
    };
  },
};
