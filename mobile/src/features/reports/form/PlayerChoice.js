import { t } from '@pelota/rules/language';
import { fold, hasWords } from '@pelota/rules/text/names';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useList } from '../../../api/hooks';
import { OptionList, OptionSearch } from '../../../components/Picker';
import { noteStandIn } from '../drafts/edits';
import { findStandIns } from '../endpoints';
import { marksLine, playersOf } from '../players';

/** Offers a team's named substitutes, its roster, then its club's players. A search reaches every player, given a signal. */
export function PlayerChoice({ report, teamId, taken, onChoose }) {
  const { match, clubIds, lineups } = report.bundle;
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 250);
  const found = useList(findStandIns, { matchId: match.id, search }, { skip: !search });

  const known = playersOf(report);
  const clubId = clubIds[teamId === match.homeTeamId ? 'home' : 'away'];
  const onRoster = player => player.teamIds.includes(teamId);
  const onBench = ({ userId }) =>
    lineups.some(
      entry => entry.userId === userId && entry.teamId === teamId && entry.slot === 'substitute',
    );
  const isSought = hasWords(typed);
  const fits = player =>
    fold(typed) ? isSought(fold(player.fullName)) : onRoster(player) || player.clubId === clubId;
  const strangers = (found.data ?? []).filter(
    ({ userId }) => !known.some(player => player.userId === userId),
  );
  const offered = [
    ...new Set([...known.filter(onBench), ...known.filter(onRoster), ...known]),
    ...strangers,
  ].filter(player => fits(player) && !taken.includes(player.userId));

  function choose(userId) {
    const stranger = strangers.find(player => player.userId === userId);
    if (stranger) report.edit(noteStandIn(stranger));
    onChoose(userId);
  }
  return (
    <>
      <OptionSearch label={t('Search all players')} value={typed} onChange={setTyped} />
      <OptionList
        options={offered.map(player => ({
          value: player.userId,
          title: player.fullName,
          detail: marksLine(player, teamId),
        }))}
        none={
          found.error
            ? t('Players of other clubs can be found once there is a signal.')
            : t('Nobody else is listed. Search by name.')
        }
        onChange={choose}
      />
    </>
  );
}
