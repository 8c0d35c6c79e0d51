import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Driver } from '../../../demo/driver.js';
import { column, refused } from '../../../testing/checks.js';
import { openFederation, startStandIn } from '../../../testing/standIn.js';

const issue = (f, { id }, concept) =>
  f.staff.post('/staff/invoices', { userId: id, concept, amountCents: 1000 });

const heardBy = async member =>
  (await member.list('/me/notifications'))
    .filter(({ route }) => route === '/payments')
    .map(({ title, body }) => `${title}, ${body}`)
    .sort();

test('a member hears of an invoice once they can open it, and only once', async t => {
  const f = await openFederation(t);
  const [nahia, other] = [await f.signUp('Nahia Ugalde'), await f.signUp('Unai Ugalde')];
  const decide = verb => f.staff.post(`/staff/users/${nahia.id}/${verb}`);
  await issue(f, other, 'Kit');
  const entry = await issue(f, nahia, 'Entry');
  await f.staff.post(`/staff/invoices/${(await issue(f, nahia, 'Mistake')).id}/cancel`);
  await refused(nahia.get('/me/invoices'), 403);
  assert.deepEqual(await heardBy(nahia), []);

  for (const verb of ['validate', 'reject', 'validate']) await decide(verb);
  assert.deepEqual(await heardBy(nahia), ['New invoice, Entry: €10.00']);
  assert.deepEqual(await heardBy(other), []);
  assert.deepEqual(column(await nahia.list('/me/invoices?status=pending'), 'id'), [entry.id]);

  await decide('reject');
  await f.staff.post(`/staff/invoices/${entry.id}/cancel`);
  await decide('validate');
  assert.deepEqual(await heardBy(nahia), [
    'Invoice cancelled, Entry: €10.00',
    'New invoice, Entry: €10.00',
  ]);
});

test('an invoice issued while its member is validated is announced once', async t => {
  const f = await openFederation(t);
  const nahia = await f.signUp('Nahia Ugalde');
  await Promise.all([issue(f, nahia, 'Entry'), f.staff.post(`/staff/users/${nahia.id}/validate`)]);
  assert.deepEqual(await heardBy(nahia), ['New invoice, Entry: €10.00']);
});

test('after the upgrade, only a member who could not open an invoice hears of it again', async t => {
  const createdAt = '2027-03-01T10:00:00.000Z';
  async function beforeUpgrade(db) {
    for (const id of ['pending', 'validated']) {
      const person = {
        fullName: id,
        nameKey: id,
        email: `${id}@example.org`,
        roles: 'player',
        emailConfirmedAt: createdAt,
      };
      await db
        .insertInto('users')
        .values({ ...person, id, validationStatus: id, createdAt })
        .execute();
      await db
        .insertInto('invoices')
        .values({
          id,
          userId: id,
          concept: 'Entry',
          amountCents: 1000,
          status: 'pending',
          issuedAt: '2027-03-01',
        })
        .execute();
      await db
        .insertInto('notifications')
        .values({
          id,
          userId: id,
          kind: 'federation',
          title: 'New invoice',
          body: 'Entry: €10.00',
          route: '/payments',
          createdAt,
        })
        .execute();
    }
  }
  const { transport, close } = await startStandIn({ release: '0.2.0', beforeUpgrade });
  t.after(close);
  const f = new Driver(transport);
  f.staff = await f.as(
    await transport.addAccount({ email: 'new@example.org', fullName: 'Nekane', roles: ['staff'] }),
  );
  const [waiting, member] = [
    await f.as({ id: 'pending', email: 'pending@example.org' }),
    await f.as({ id: 'validated', email: 'validated@example.org' }),
  ];
  assert.deepEqual(await heardBy(waiting), []);
  await f.staff.post('/staff/users/pending/validate');
  await issue(f, member, 'Kit');
  assert.deepEqual(await heardBy(waiting), ['New invoice, Entry: €10.00']);
  assert.deepEqual(await heardBy(member), [
    'New invoice, Entry: €10.00',
    'New invoice, Kit: €10.00',
  ]);
});
