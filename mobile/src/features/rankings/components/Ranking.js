import { t, tn } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useList } from '../../../api/hooks';
import { IconButton } from '../../../components/Button';
import { SearchField } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { ReadList } from '../../../components/ReadPage';
import { Footer } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { gap, layout } from '../../../theme';
import { useUser } from '../../../user/useUser';
import { listRanking } from '../endpoints';
import { useRankingSearch } from '../useRankingSearch';
import { AboutOrder } from './AboutOrder';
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

const MovementKey = ({ byLevel }) => (
  <View style={styles.key}>
    <Icon name="arrow-up-bold" size={12} tone="good" />
    <Icon name="arrow-down-bold" size={12} tone="bad" />
    <Note tone="faint" style={layout.shrink}>
      {byLevel ? t('Places and level gained or lost in a week') : t('Change in the last week')}
    </Note>
  </View>
);

/** The last item of a search's list. */
const ELSEWHERE = { userId: 'elsewhere' };

/**
 * The ranking of `scope`: `{competitionId}`, or `{season, category, discipline, gender}` with
 * `by: 'level'` for that order. `onScope` opens another.
 */
export function Ranking({ scope, competition, onScope }) {
  const userId = useUser()?.id;
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState();
  const [search] = useDebounce(typed.trim() || undefined, 200);
  const { read, begun, elsewhere, unsearched } = useRankingSearch(scope, search);
  const showsElsewhere = read.data && elsewhere.length > 0 && !(competition && read.data.length);
  const ownRow = useList(listRanking, { ...scope, userId }, { skip: !userId }).data?.[0];

  const byLevel = scope.by === 'level';
  const season = Number((competition ?? scope).season);
  const { discipline } = competition?.format ?? scope;
  const profileParams = useMemo(() => ({ season, discipline }), [season, discipline]);
  const rowProps = { byLevel, begun, profileParams };
  const allProvisional = !search && read.data?.[0]?.provisional;
  const explaining = asked ?? Boolean(allProvisional);
  const anyMoved = !competition && read.data?.some(row => row.movement || row.levelChange);

  const header = (
    <>
      {explaining && <AboutOrder competition={competition} byLevel={byLevel} />}
      {unsearched > 0 && (
        <Note tone="caution">
          {tn(
            unsearched,
            'Only the players saved on this phone were searched. The ranking has {{count}} more.',
            'Only the players saved on this phone were searched. The ranking has {{count}} more.',
          )}
        </Note>
      )}
      {!search && read.data?.length > 0 && (
        <Podium rows={read.data} total={read.firstPage.total} profileParams={profileParams} />
      )}
      {anyMoved && <MovementKey byLevel={byLevel} />}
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
          onPress={() => setAsked(!explaining)}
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
            <Elsewhere places={elsewhere} byLevel={byLevel} onScope={onScope} />
          ) : (
            <RankingRow
              {...rowProps}
              row={row}
              format={competition?.format}
              own={row.userId === userId}
            />
          )
        }
      </ReadList>
      {ownRow && !typed && (
        <Footer testID="own-row">
          <RankingRow {...rowProps} own pinned row={ownRow} />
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
  key: { ...layout.row, gap: gap.x1 },
  search: {
    ...layout.row,
    paddingHorizontal: gap.x4,
    paddingTop: gap.x2,
    paddingBottom: gap.x1,
  },
});
