import { runScript } from '../migrate.js';

// A license's season is the year of its expiry. A renewal not yet paid moves with it.
export const up = db =>
  runScript(
    db,
    `
    update invoices set "renewedSeason" = "renewedSeason" + (
      select cast(substr("expiresAt", 1, 4) as integer) - season from licenses
      where licenses.id = invoices."licenseId"
    ) where "licenseId" is not null and status = 'pending';
    update licenses set season = cast(substr("expiresAt", 1, 4) as integer)
      where "expiresAt" is not null;

    alter table licenses add column "revokedAt" text;
    `,
  );
