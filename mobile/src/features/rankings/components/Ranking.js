import { marked, t, tn } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useList } from '../../../api/hooks';
import { IconButton } from '../../../components/Button';
import { SearchField } from '../../../components/Field';
import { ReadList } from '../../../components/ReadPage';
import { Footer } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { gap, layout } from '../../../theme';
import { useUser } from '../../../user/useUser';
import { orderNote } from '../../standings/orderNote';
import { listRanking } from '../endpoints';
import { useRankingSearch } from '../useRankingSearch';
import { Elsewhere } from './Elsewhere';
import { Podium } from './Podium';
import { RankingRow } from './RankingRow';

const nobodyYet = () => ({
  icon: 'podium',
  title: t('No ranking yet'),
  line: t('Players appear here with their first signed match.'),
});
const nobodyFound = () => ({
  icon: 'account-search-outline',
  title: t('Nobody by that name'),
  line: t('Only players with a signed match in this ranking are listed.'),
});

const nobodySaved = () => ({
  icon: 'cloud-off-outline',
  title: t('Not among the saved players'),
  line: t('Search again when you have a signal.'),
});
const SEASON_NOTE = marked(
  "Each competition gives points by its grade: for every match won and, once it is finished, for the first places. Players on the same points are parted by set difference, then points difference. Tap a player's points to see where they came from.",
);

/** The last item of a search's list. */
const ELSEWHERE = { userId: 'elsewhere' };

/** The ranking of `scope`: `{competitionId}` or `{season, category, discipline, gender}`. `onScope` opens another. */
export function Ranking({ scope, competition, onScope }) {
  const userId = useUser()?.id;
  const [typed, setTyped] = useState('');
  const [explaining, setExplaining] = useState(false);
  const [search] = useDebounce(typed.trim() || undefined, 200);
  const { read, elsewhere, unsearched } = useRankingSearch(scope, search);
  const showsElsewhere = read.data && elsewhere.length > 0 && !(competition && read.data.length);
  const ownRow = useList(listRanking, { ...scope, userId }, { skip: !userId }).data?.[0];

  const header = (
    <>
      {explaining && (
        <Note>
          {competition
            ? orderNote(
                competition.kind === 'individual' ? competition : {},
                competition.kind === 'cup' || competition.stageCount > 1,
              )
            : t(SEASON_NOTE)}{' '}
          {t(
            "A player counts their side's whole score in each match that they started or came on in.",
          )}
        </Note>
      )}
      {unsearched > 0 && (
        <Note tone="caution">
          {tn(
            unsearched,
            'Only the players saved on this phone were searched. The ranking has {{count}} more.',
            'Only the players saved on this phone were searched. The ranking has {{count}} more.',
          )}
        </Note>
      )}
      {!search && read.data?.length > 0 && <Podium rows={read.data} total={read.firstPage.total} />}
    </>
  );
  return (
    <>
      <View style={styles.search}>
        <View style={layout.fill}>
          <SearchField label={t('Find a player')} value={typed} onChange={setTyped} />
        </View>
        <IconButton
          icon="help"
          label={t('How the order is made')}
          aria-expanded={explaining}
          tone={explaining ? 'brand' : 'bright'}
          onPress={() => setExplaining(!explaining)}
        />
      </View>
      <ReadList
        key={JSON.stringify([scope, search, explaining])}
        read={showsElsewhere ? { ...read, data: [...read.data, ELSEWHERE] } : read}
        header={header}
        keyOf={row => row.userId}
        empty={search ? (unsearched ? nobodySaved() : nobodyFound()) : nobodyYet()}
      >
        {row =>
          row === ELSEWHERE ? (
            <Elsewhere places={elsewhere} onScope={onScope} />
          ) : (
            <RankingRow row={row} format={competition?.format} own={row.userId === userId} />
          )
        }
      </ReadList>
      {ownRow && !typed && (
        <Footer testID="own-row">
          <RankingRow own pinned row={ownRow} />
        </Footer>
      )}
    </>
  );
}

export function RankingsTab({ competition }) {
  const navigation = useNavigation();
  return (
    <Ranking
      scope={{ competitionId: competition.id }}
      competition={competition}
      onScope={scope => navigation.push('Rankings', scope)}
    />
  );
}

const styles = StyleSheet.create({
  search: {
    ...layout.row,
    paddingHorizontal: gap.x4,
    paddingTop: gap.x2,
    paddingBottom: gap.x1,
  },
});
