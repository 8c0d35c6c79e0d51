import { sql } from 'kysely';
import { runScript } from '../migrate.js';
import { newId } from '../rows.js';

const COLUMNS = `id, email, "fullName", "nameKey", "birthDate", "clubId", roles, "validationStatus",
  "emailConfirmedAt", "createdAt", "sortKey", "mergedIntoId", "closedAt", "billedName"`;

const SHARED_ADDRESSES = {
  postgres: 'alter table users drop constraint users_email_key',
  sqlite: `
    create table "newUsers" (
      id text primary key,
      email text,
      "fullName" text not null,
      "nameKey" text not null,
      "birthDate" text,
      "clubId" text references clubs,
      roles text not null,
      "validationStatus" text not null
        check ("validationStatus" in ('pending', 'validated', 'rejected')),
      "emailConfirmedAt" text,
      "createdAt" text not null,
      "sortKey" text,
      "mergedIntoId" text references users,
      "closedAt" text,
      "billedName" text
    );
    insert into "newUsers" (${COLUMNS}) select ${COLUMNS} from users;
    drop table users;
    alter table "newUsers" rename to users;
    create index "usersByClub" on users ("clubId");
    create index "usersByStatus" on users ("validationStatus", "nameKey", id)
      where "validationStatus" = 'pending';
    create index "usersByName" on users ("nameKey", id);
    create index "usersInOrder" on users ("sortKey", id);
    create index "usersBySurvivor" on users ("mergedIntoId");
    create index "usersByBirth" on users ("birthDate")`,
};

/** A sign-up whose link was never used leaves the members, and waits in its links as a new one does. */
async function moveSignUpsToLinks(db) {
  const unconfirmed = await db
    .selectFrom('users')
    .selectAll()
    .where('validationStatus', '=', 'pending')
    .where('emailConfirmedAt', 'is', null)
    .where('email', 'is not', null)
    .execute();
  for (const { id, email, fullName, birthDate, clubId, roles } of unconfirmed) {
    const signUp = JSON.stringify({ fullName, birthDate, clubId, roles: roles.split(',') });
    await db
      .updateTable('signInLinks')
      .set({ signUp: sql`coalesce("signUp", ${signUp})`, userId: null })
      .where('userId', '=', id)
      .execute();
    await db
      .insertInto('signInLinks')
      .values({ id: newId(), email, signUp, requestedAt: new Date().toISOString() })
      .execute();
    await db.deleteFrom('users').where('id', '=', id).execute();
  }
}

export async function up(db, dialect) {
  await moveSignUpsToLinks(db);
  await runScript(
    db,
    `
    ${SHARED_ADDRESSES[dialect]};
    create index "usersByAddress" on users (email);

    drop index "signInLinksByUser";
    alter table "signInLinks" drop column "userId";

    alter table "signIns" add column "originId" text not null default '';
    update "signIns" set "originId" = "tokenHash";
    create index "signInsByOrigin" on "signIns" ("originId");
    `,
  );
}
