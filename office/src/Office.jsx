import { marked, t } from '@pelota/rules/language';
import { isStaff } from '@pelota/rules/people/accounts';
import { useDispatch, useSelector } from 'react-redux';
import { NavLink, Route, Routes, useLocation, useMatch } from 'react-router';
import { useRead, useSend } from './api.js';
import { Clubs } from './pages/Clubs.jsx';
import { Competition } from './pages/competition/Competition.jsx';
import { Plan } from './pages/competition/stages/Plan.jsx';
import { Competitions } from './pages/Competitions.jsx';
import { ImportMembers } from './pages/imports/ImportMembers.jsx';
import { ImportTeams } from './pages/imports/ImportTeams.jsx';
import { Invoices } from './pages/Invoices.jsx';
import { Licenses } from './pages/Licenses.jsx';
import { Log } from './pages/Log.jsx';
import { Matches } from './pages/Matches.jsx';
import { Members } from './pages/Members.jsx';
import { News } from './pages/News.jsx';
import { Receipts } from './pages/Receipts.jsx';
import { Report } from './pages/Report.jsx';
import { SignIn } from './pages/SignIn.jsx';
import { ToDo } from './pages/ToDo.jsx';
import { Guard } from './components/Guard.jsx';
import { LanguageChoice } from './components/Language.jsx';
import { Loaded } from './components/Loaded.jsx';
import { TimeZone } from './time.js';
import { tokenChanged } from './tokenSlice.js';

const MENU = [
  ['/', marked('To do'), ToDo],
  ['/matches', marked('Matches'), Matches],
  ['/competitions', marked('Competitions'), Competitions],
  ['/clubs', marked('Clubs'), Clubs],
  ['/members', marked('Members'), Members],
  ['/import', marked('Import members'), ImportMembers],
  ['/licenses', marked('Licenses and fees'), Licenses],
  ['/invoices', marked('Invoices'), Invoices],
  ['/receipts', marked('Receipts'), Receipts],
  ['/news', marked('News'), News],
  ['/log', marked('Staff log'), Log],
];

function SignOut() {
  const dispatch = useDispatch();
  const send = useSend();
  const forget = () => dispatch(tokenChanged(''));
  return (
    <button
      className="outline secondary"
      onClick={() => send('POST /auth/sign-out').then(forget, forget)}
    >
      {t('Sign out')}
    </button>
  );
}

function Pages({ federation, user }) {
  const { pathname } = useLocation();
  if (!isStaff(user)) {
    return (
      <main className="gate">
        <h1>{t('For staff')}</h1>
        <p>{t('You have no access to the back office. Members use the app.')}</p>
        <p>
          <a href="/app/">{t('Open the app')}</a>
        </p>
        <SignOut />
      </main>
    );
  }
  return (
    <div className="office">
      <aside>
        <p>
          <strong>{federation.name}</strong>
        </p>
        <nav>
          <ul>
            {MENU.map(([path, title]) => (
              <li key={path}>
                <NavLink to={path} end={path === '/'}>
                  {t(title)}
                </NavLink>
              </li>
            ))}
          </ul>
        </nav>
        <hr />
        <p className="quiet">
          {federation.demo
            ? t('{{fullName}} (made up, like all in this demo)', { fullName: user.fullName })
            : user.fullName}
        </p>
        <LanguageChoice />
        <SignOut />
      </aside>
      <main>
        <TimeZone value={federation.timeZone}>
          <Guard from={pathname}>
            <Routes>
              {MENU.map(([path, , Page]) => (
                <Route key={path} path={path} element={<Page />} />
              ))}
              <Route path="/competitions/:id" element={<Competition />} />
              <Route path="/competitions/:id/plan" element={<Plan />} />
              <Route path="/competitions/import" element={<ImportTeams />} />
              <Route path="/reports/:id" element={<Report />} />
              <Route path="*" element={<h1>{t('There is no such page')}</h1>} />
            </Routes>
          </Guard>
        </TimeZone>
      </main>
    </div>
  );
}

export function Office() {
  const signedIn = useSelector(state => Boolean(state.token));
  const followingLink = useMatch('/sign-in');
  const me = useRead('/me', { skip: !signedIn });
  return (
    <Guard>
      <Loaded read={useRead('/federation')}>
        {federation =>
          signedIn && !followingLink ? (
            <Loaded read={me}>{user => <Pages federation={federation} user={user} />}</Loaded>
          ) : (
            <SignIn federation={federation} />
          )
        }
      </Loaded>
    </Guard>
  );
}
