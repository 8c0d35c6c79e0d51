import { t } from '@pelota/rules/language';
import { initialsOf } from '@pelota/rules/text/initials';
import { useSelector } from 'react-redux';
import { useList, useRead } from '../../../api/hooks';
import { Avatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { MatchCard } from '../../../components/match/MatchCard';
import { ReadPage, readTogether } from '../../../components/ReadPage';
import { Awaiting } from '../../../components/ReadStates';
import { Callout, RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Note } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { selectIsFamily } from '../../../state/signInSlice';
import { THUMB } from '../../../theme';
import { readAccount, readFederation } from '../../../user/endpoints';
import { useCallingName, useIsMember, useUser } from '../../../user/useUser';
import { toDay } from '../../../utils/dates';
import { useNarrow } from '../../../utils/useNarrow';
import { AccountBanners } from '../../account/components/AccountBanners';
import { SwitcherKey } from '../../account/components/Switcher';
import { listMatches } from '../../matches/endpoints';
import { useLiveMatches } from '../../matches/useLiveMatches';
import { NewsCard } from '../../news/components/NewsCard';
import { listNews } from '../../news/endpoints';
import { selectNotices } from '../../notifications/noticesSlice';
import { UnsentDays } from '../../referee/components/UnsentDays';
import { mayOfficiate } from '../../reports/drafts/DraftSyncProvider';
import { listAssignments } from '../../reports/endpoints';
import { Tasks } from '../components/Tasks';
import { TodaysAssignments } from '../components/TodaysAssignments';
import { readHome } from '../endpoints';
import { ofToday } from '../ofToday';

const LATEST_NEWS = 3;
const FIRST_MATCHES = 3;

function HeaderKeys({ user, navigation }) {
  const { unread } = useSelector(state => selectNotices(state, user?.id));
  const [narrow, family] = [useNarrow(), useSelector(selectIsFamily)];
  if (!user) return null;
  return (
    <>
      <IconButton
        icon={unread ? 'bell-badge' : 'bell-outline'}
        tone={unread ? 'brand' : 'bright'}
        label={unread ? t('Notifications, some new') : t('Notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <SwitcherKey />
      {!narrow && !family && (
        <Touch
          label={t('{{initials}}, your profile', { initials: initialsOf(user.fullName) })}
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={user.fullName} size={THUMB} />
        </Touch>
      )}
    </>
  );
}

function Welcome({ navigation }) {
  return (
    <>
      <Callout
        icon="account-key"
        title={t('Members')}
        detail={t('Your license, your matches and your reports are here.')}
      >
        <Button small title={t('Sign in')} onPress={() => navigation.navigate('SignIn')} />
      </Callout>
      <RowCard
        icon="trophy"
        title={t('Standings and results')}
        detail={t('Leagues, cups and player rankings')}
        onPress={() => navigation.navigate('Competitions')}
      />
    </>
  );
}

const without = (matches, shown) =>
  matches.filter(match => !shown.some(({ id }) => id === match.id));

function FavoriteMatches({ hasFavorites, nextMatches, navigation }) {
  return (
    <Section
      title={t('Favorite teams')}
      link={
        hasFavorites && {
          title: t('All favorites'),
          onPress: () => navigation.navigate('Favorites'),
        }
      }
    >
      {nextMatches.map(match => (
        <MatchCard key={match.id} match={match} />
      ))}
      {hasFavorites && !nextMatches.length && (
        <Note>{t('Your favorite teams have no upcoming matches.')}</Note>
      )}
      {!hasFavorites && (
        <RowCard
          icon="star-outline"
          title={t('No favorite teams yet')}
          detail={t('Tap the star on a team to see its next matches here.')}
          onPress={() => navigation.navigate('Competitions')}
        />
      )}
    </Section>
  );
}

const firstCards = matches =>
  matches.slice(0, FIRST_MATCHES).map(match => <MatchCard key={match.id} match={match} />);

function LiveMatches({ matches, navigation }) {
  const onPress = () => navigation.navigate('Matches', { day: 'live' });
  return (
    <Section title={t('Live')} link={{ title: t('All live'), onPress }}>
      {firstCards(matches)}
    </Section>
  );
}

/** Those that are not `shown` above, with the unplayed first. */
function TodaysMatches({ matches, shown, navigation }) {
  const others = without(matches, shown);
  return (
    <Section
      title={t('Today')}
      link={{ title: t('All matches'), onPress: () => navigation.navigate('Matches') }}
    >
      {firstCards([
        ...others.filter(match => !match.ending),
        ...others.filter(match => match.ending),
      ])}
      {!others.length && (
        <Note>
          {matches.length
            ? t('There are no other matches today.')
            : t('There are no matches today.')}
        </Note>
      )}
    </Section>
  );
}

export function HomeScreen({ navigation }) {
  const user = useUser();
  const firstName = useCallingName();
  const member = useIsMember();
  const federation = useRead(readFederation).data;
  const account = useRead(readAccount, undefined, { skip: !user });
  const home = useRead(readHome, undefined, { skip: !member });
  const news = useList(listNews);
  const day = toDay(new Date());
  const today = useList(listMatches, { from: day, to: day });
  const live = useLiveMatches();
  const assigned = useList(listAssignments, {}, { skip: !mayOfficiate(user) });
  // Today's list takes in a result sooner than a member's own read does.
  const played = today.data?.filter(match => match.ending) ?? [];
  const nextMatches = without(home.data?.nextMatches ?? [], played);
  const ownAndFavorite = [...ofToday(assigned.data), ...nextMatches];
  const othersLive = without(live.data ?? [], ownAndFavorite);
  const liveSection = othersLive.length > 0 && (
    <LiveMatches matches={othersLive} navigation={navigation} />
  );

  return (
    <Screen
      tab
      title={user ? t('Hello, {{firstName}}', { firstName }) : t('Welcome')}
      subtitle={federation?.name}
      actions={<HeaderKeys user={user} navigation={navigation} />}
    >
      <ReadPage
        read={{ ...readTogether(news, live, today, user && account, member && home), data: true }}
      >
        {() => (
          <>
            {user && <AccountBanners user={user} />}
            <UnsentDays onPress={() => navigation.navigate('Referee', { tab: 'availability' })} />
            {mayOfficiate(user) && <TodaysAssignments />}
            {liveSection}
            {member && (
              <Tasks tasks={home.data?.tasks} unreachable={Boolean(home.copyFrom || home.error)} />
            )}
            {!user && <Welcome navigation={navigation} />}
            {member &&
              (home.data ? (
                <FavoriteMatches {...home.data} nextMatches={nextMatches} navigation={navigation} />
              ) : (
                <Awaiting read={home} />
              ))}
            {today.data && (
              <TodaysMatches
                matches={today.data}
                shown={[...ownAndFavorite, ...othersLive]}
                navigation={navigation}
              />
            )}
            <Section
              title={t('News')}
              link={{ title: t('All news'), onPress: () => navigation.navigate('News') }}
            >
              {news.data
                ?.slice(0, LATEST_NEWS)
                .map(item => <NewsCard key={item.id} item={item} />) ??
                (!home.error && <Awaiting read={news} />)}
              {news.data?.length === 0 && (
                <Note>{t('The federation has published nothing yet.')}</Note>
              )}
            </Section>
            {federation?.demo && (
              <Note tone="faint" centred>
                {t('This is a demo. Every club and person in it is made up.')}
              </Note>
            )}
          </>
        )}
      </ReadPage>
    </Screen>
  );
}
