import { marked } from '@pelota/rules/language';
import { TEAM_ROLES } from '@pelota/rules/people/accounts';
import { ProfileScreen } from '../features/account/screens/ProfileScreen';
import { SignInScreen } from '../features/account/screens/SignInScreen';
import { SignUpScreen } from '../features/account/screens/SignUpScreen';
import { CompetitionScreen } from '../features/competitions/screens/CompetitionScreen';
import { CompetitionsScreen } from '../features/competitions/screens/CompetitionsScreen';
import { MatchesByDayScreen } from '../features/competitions/screens/MatchesByDayScreen';
import { WallSheetScreen } from '../features/competitions/screens/WallSheetScreen';
import { DateChangeScreen } from '../features/dateChanges/screens/DateChangeScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { CertificateScreen } from '../features/licenses/screens/CertificateScreen';
import { LicenseScreen } from '../features/licenses/screens/LicenseScreen';
import { MatchScreen } from '../features/matches/screens/MatchScreen';
import { TieScreen } from '../features/matches/screens/TieScreen';
import { LineupScreen } from '../features/matchWeek/screens/LineupScreen';
import { MyMatchesScreen } from '../features/matchWeek/screens/MyMatchesScreen';
import { MyMatchScreen } from '../features/matchWeek/screens/MyMatchScreen';
import { NewsItemScreen } from '../features/news/screens/NewsItemScreen';
import { NewsScreen } from '../features/news/screens/NewsScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { PaymentsScreen } from '../features/payments/screens/PaymentsScreen';
import { FavoritesScreen } from '../features/profiles/screens/FavoritesScreen';
import { PlayerScreen } from '../features/profiles/screens/PlayerScreen';
import { TeamScreen } from '../features/profiles/screens/TeamScreen';
import { RankingsScreen } from '../features/rankings/screens/RankingsScreen';
import { ReceiptScreen } from '../features/receipts/screens/ReceiptScreen';
import { RefereeScreen } from '../features/referee/screens/RefereeScreen';
import { ReportPdfScreen } from '../features/reports/screens/ReportPdfScreen';
import { ReportScreen } from '../features/reports/screens/ReportScreen';
import { ReportSigningScreen } from '../features/reports/screens/ReportSigningScreen';
import { ResultScreen } from '../features/reports/screens/ResultScreen';

// not-a-message: a route's name.
export const TABS_ROUTE = 'Tabs';

// not-a-message: each `name` is a route's.
/** A tab with `roles` is shown only to validated members who have one of them. */
export const TABS = [
  { name: 'Home', path: '', component: HomeScreen, title: marked('Home|tab'), icon: 'home' },
  {
    name: 'Competitions',
    path: 'competitions',
    component: CompetitionsScreen,
    title: marked('Competitions'),
    icon: 'trophy',
  },
  {
    name: 'MyMatches',
    path: 'my-matches',
    component: MyMatchesScreen,
    personal: true,
    title: marked('My Matches'),
    icon: 'calendar-check',
    roles: TEAM_ROLES,
  },
  {
    name: 'Referee',
    path: 'referee',
    component: RefereeScreen,
    personal: true,
    title: marked('Referee'),
    icon: 'whistle',
    roles: ['referee'],
  },
  {
    name: 'Profile',
    path: 'profile',
    component: ProfileScreen,
    title: marked('Profile'),
    icon: 'account',
  },
];

// not-a-message: each `name` is a route's.
export const DETAILS = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
  { name: 'Competition', path: 'competitions/:id', component: CompetitionScreen },
  { name: 'WallSheet', path: 'competitions/:id/pdf', component: WallSheetScreen },
  { name: 'Rankings', path: 'rankings', component: RankingsScreen },
  { name: 'Matches', path: 'matches', component: MatchesByDayScreen },
  { name: 'Match', path: 'matches/:id', component: MatchScreen },
  { name: 'Tie', path: 'ties/:id', component: TieScreen },
  { name: 'Team', path: 'teams/:id', component: TeamScreen },
  { name: 'Player', path: 'players/:id', component: PlayerScreen },
  { name: 'Favorites', path: 'favorites', component: FavoritesScreen, personal: true },
  { name: 'Report', path: 'reports/:id', component: ReportScreen },
  { name: 'ReportSigning', path: 'reports/:id/sign', component: ReportSigningScreen },
  { name: 'ReportPdf', path: 'reports/:id/pdf', component: ReportPdfScreen },
  { name: 'Result', path: 'reports/:id/result', component: ResultScreen, personal: true },
  { name: 'MyMatch', path: 'my-matches/:id', component: MyMatchScreen, personal: true },
  { name: 'Lineup', path: 'my-matches/:id/lineups/:teamId', component: LineupScreen },
  { name: 'DateChange', path: 'my-matches/:id/date-change', component: DateChangeScreen },
  { name: 'License', path: 'license', component: LicenseScreen, personal: true },
  { name: 'Certificate', path: 'license/:id/certificate', component: CertificateScreen },
  { name: 'Payments', path: 'payments', component: PaymentsScreen, personal: true },
  { name: 'Receipt', path: 'receipts/:id', component: ReceiptScreen, personal: true },
  { name: 'News', path: 'news', component: NewsScreen },
  { name: 'NewsItem', path: 'news/:id', component: NewsItemScreen },
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen, personal: true },
];
