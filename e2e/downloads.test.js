import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { HOME_WIN, competitionOf } from '../server/testing/checks.js';
import { openTab } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test("the office's receipts, its files and its upgrade", async t => {
  const { f, officeOf, phoneOf } = await openScene(t);
  const office = await officeOf(f.staff);
  const { page } = office;
  const visit = path => page.goto(`${f.url}/office/${path}`);

  /** A file's name, then its lines. */
  async function download(button = office.control('Download CSV'), from = page) {
    const [file] = await Promise.all([from.waitForEvent('download'), button.tap()]);
    const text = (await buffer(await file.createReadStream())).toString();
    const lines = text.replace(/^\ufeff/, '').split('\r\n');
    return [file.suggestedFilename(), ...lines.slice(0, -1)];
  }

  await t.test('standings and matches', async () => {
    await visit(`competitions/${f.league.id}?tab=stages`);
    const buttonOf = name =>
      office.control('Download CSV', page.getByRole('region', { name, exact: true }));
    assert.deepEqual(await download(office.control('Download CSV').first()), [
      'standings-first-division.csv',
      'Place;Name;Played;Won;Lost;Sets won;Sets lost;Points for;Points against;Deducted;Points',
      '1;Haizpe;1;1;0;2;1;38;35;0;2',
      ';Aldapa;0;0;0;0;0;0;0;0;0',
      '3;Ribalta;1;0;1;1;2;35;38;0;0',
    ]);
    await openTab(office, 'Matches');
    assert.deepEqual(await download(buttonOf('Matches')), [
      'matches.csv',
      'Competition;Round;When;Venue;Home;Away;State;Score;Winner;Officials',
      'First Division;Round 1;2027-03-03 11:00;Frontón Aldapa;Haizpe;Ribalta;Reported;"=""15-12, 13-15, 10-8""";Haizpe;Maite Etxarri',
      'First Division;Round 2;2027-03-10 17:00;Frontón Aldapa;Aldapa;Ribalta;Scheduled;;;Maite Etxarri',
    ]);

    const cup = await competitionOf(f, 'league', 'ABCD', { name: 'Open' });
    const seatsOf = names => [...names].map(name => ({ teamId: cup.teams[name].id }));
    await f.stage(cup, 'Pools', { groups: [seatsOf('AB'), seatsOf('CD')] });
    const [match] = await f.guest.list(`/matches?competitionId=${cup.id}`);
    await f.appoint(match);
    await f.sign(match, HOME_WIN);
    await visit(`competitions/${cup.id}?tab=stages`);
    const [, ...lines] = await download(office.control('Download CSV').first());
    assert.deepEqual(
      lines.map(line => line.split(';')[0]),
      ['Group', 'Group A', 'Group A', 'Group B', 'Group B'],
    );
  });

  await t.test('members, licenses, invoices and the empty file to import', async () => {
    await f.license(f.player, 10);
    await f.staff.post('/staff/invoices', {
      userId: f.player.id,
      concept: 'Entry',
      amountCents: 3550,
    });
    await office.tap('Members');
    await page.getByRole('searchbox').fill('pena');
    assert.deepEqual(await download(), [
      'members.csv',
      'Name;E-mail;Birth date;Club;Roles;Status',
      `Iñaki Peña;${f.player.email};1994-05-17;Aldapa Pilota;Player;Validated`,
    ]);
    await office.tap('Licenses and fees');
    assert.deepEqual(await download(), [
      'licenses.csv',
      'Member;Club;Type;Category;Number;Season;Expiry;Status',
      'Iñaki Peña;Aldapa Pilota;Player;Senior;10001;2027;2027-03-20;Pending renewal',
    ]);
    await office.tap('Invoices');
    assert.deepEqual(await download(), [
      'invoices.csv',
      'Issued;Member;Concept;Amount in euros;Status;Paid;Reference',
      '2027-03-10;Iñaki Peña;Entry;35,5;Pending;;',
    ]);
    await visit('import');
    assert.deepEqual(await download(office.control('Download the template').first()), [
      'members.csv',
      'Name;Email;Birth date;Club;Role;License number;Category;Expiry',
    ]);
  });

  await t.test("last month's receipts are issued, withdrawn and issued again", async () => {
    const play = async scheduledAt =>
      f.sign(await f.schedule(f.league, f.third, f.away, { scheduledAt }), HOME_WIN);
    await play('2027-02-06T17:00:00Z');
    await office.tap('Receipts', 'Issue for a period');
    await office.field('Amount in euros').fill('3,55');
    await office.sees('1 receipt to 1 referee · €3.55 in all');
    await play('2027-02-13T17:00:00Z');
    await office.tap('Issue receipts');
    await office.sees(/were not the latest/, '2 receipts to 1 referee · €7.10 in all');
    await office.tap('Issue receipts', 'Withdraw a period', 'Withdraw receipts');
    await office.sees('2 receipts withdrawn');

    await office.tap('Issue for a period');
    await office.field('Amount in euros').fill('35,50');
    await office.sees(/€71.00 in all/);
    await office.tap('Issue receipts');
    await office.sees('Issued: 2 receipts to 1 referee.');
    const line = day =>
      `2027-03-10;Maite Etxarri;Haizpe v Ribalta · First Division;${day} 18:00;Federation;35,5;Issued;`;
    assert.deepEqual(await download(), [
      'receipts.csv',
      'Issued;Referee;Match;When;Issuer;Amount in euros;Status;Signed on',
      line('2027-02-13'),
      line('2027-02-06'),
    ]);
  });

  await t.test("files are named in the reader's language", async () => {
    await office.field('Language').selectOption('fr');
    assert.equal((await download(office.control(/CSV/)))[0], 'recus.csv');
    await visit(`reports/${f.played.id}`);
    const [name] = await download(office.control(/^Télécharger.*PDF/));
    assert.equal(name, 'feuille-de-match-2027-03-03-haizpe-ribalta.pdf');
    await office.field('Langue').selectOption('en');
  });

  await t.test('a new build is taken up, but not while a form is open', async () => {
    await office.tap('Receipts', 'Issue for a period');
    await office.field('Amount in euros').fill('40');
    const newer = '<script src="/office/assets/newer.js"></script>';
    await page.route(`${f.url}/office/`, route => route.fulfill({ body: newer }));
    const reloaded = page.waitForEvent('load');
    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    await page.waitForTimeout(4500);
    assert.equal(await office.field('Amount in euros').inputValue(), '40');
    await office.tap('Cancel', 'Discard');
    await reloaded;
  });

  await t.test(
    "the referee's one task leads to the receipts, and a PDF keeps its name",
    async () => {
      const phone = await phoneOf(f.referee);
      await phone.tap(/^Sign your receipts/, /^€35.50/);
      await phone.sees('Issued by');
      await phone.go(`/reports/${f.played.id}/pdf`);
      const [name] = await download(phone.control('Save PDF'), phone.page);
      assert.equal(name, 'match-report-2027-03-03-haizpe-ribalta.pdf');
    },
  );
});
