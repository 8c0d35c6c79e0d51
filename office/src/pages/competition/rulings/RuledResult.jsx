import { RULING_TITLES } from '@pelota/rules/competition/rulings';
import { headed } from '@pelota/rules/language';
import { outcomeLine, scoreLine, teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { countsAs } from '@pelota/rules/report/reportText';
import { ofTeam } from '@pelota/rules/report/starters';
import { capitalise } from '@pelota/rules/text/names';
import { labelled } from '@pelota/rules/text/punctuation';
import { useRead } from '../../../api.js';
import { Facts } from '../../../components/Facts.jsx';

const playerLines = (match, players) =>
  teamIdsOf(match).flatMap(teamId => {
    const names = ofTeam(players, teamId).map(player => player.fullName);
    return names.length ? labelled(teamName(match, teamId), names.join(', ')) : [];
  });

/** The ruling on a match and, where it gives the result, that result and who is credited with it. */
export function RuledResult({ match, format }) {
  const players = useRead(`/matches/${match.id}`).data?.players ?? [];
  const { kind, reason } = match.ruling;
  const decides = match.ending && !match.annulled && kind !== 'replacement';
  const counted = decides && countsAs(match, match, format);
  const words = headed({
    Ruling: [RULING_TITLES[kind], reason],
    ...(decides && headed({ Result: [scoreLine(match), capitalise(outcomeLine(match))] })),
    ...(counted && headed({ 'Counts as': [counted] })),
    ...(decides && players.length > 0 && headed({ Players: playerLines(match, players) })),
  });
  return <Facts words={words} />;
}
