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
import { Podium } from './Podium';
import { RankingRow } from './RankingRow';

const NOBODY_YET = {
  icon: 'podium',
  title: 'No ranking yet',
  line: 'Players appear here with their first signed match.',
};
const NOBODY_FOUND = {
  icon: 'account-search-outline',
  title: 'Nobody by that name',
  line: 'Only players with a signed match in this ranking are listed.',
};

/** The ranking of `scope`: `{competitionId}` or `{season, category, discipline}`. */
export function Ranking({ scope, competition }) {
  const userId = useUser()?.id;
  const [typed, setTyped] = useState('');
  const [explaining, setExplaining] = useState(false);
  const [search] = useDebounce(typed.trim() || undefined, 200);
  const read = useList(listRanking, { ...scope, search });
  const ownRow = useList(listRanking, { ...scope, userId }, { skip: !userId }).data?.[0];

  const header = (
    <>
      {explaining && (
        <Note>
          {orderNote(
            competition?.kind === 'individual' ? competition : {},
            competition?.kind === 'cup' || competition?.stageCount > 1,
          )}{' '}
          A player counts their side's whole score in each match that they started or came on in.
        </Note>
      )}
      {!search && read.data?.length > 0 && <Podium rows={read.data} total={read.firstPage.total} />}
    </>
  );
  return (
    <>
      <View style={styles.search}>
        <View style={layout.fill}>
          <SearchField label="Find a player" value={typed} onChange={setTyped} />
        </View>
        <IconButton
          icon="help"
          label="How the order is made"
          aria-expanded={explaining}
          tone={explaining ? 'brand' : 'bright'}
          onPress={() => setExplaining(!explaining)}
        />
      </View>
      <ReadList
        key={JSON.stringify([scope, search, explaining])}
        read={read}
        header={header}
        keyOf={row => row.userId}
        empty={search ? NOBODY_FOUND : NOBODY_YET}
      >
        {row => <RankingRow row={row} own={row.userId === userId} />}
      </ReadList>
      {ownRow && !typed && (
        <Footer testID="own-row">
          <RankingRow own pinned row={ownRow} />
        </Footer>
      )}
    </>
  );
}

export const RankingsTab = ({ competition }) => (
  <Ranking scope={{ competitionId: competition.id }} competition={competition} />
);

const styles = StyleSheet.create({
  search: {
    ...layout.row,
    paddingHorizontal: gap.x4,
    paddingTop: gap.x2,
    paddingBottom: gap.x1,
  },
});
