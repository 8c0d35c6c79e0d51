import { runScript } from '../migrate.js';

// `listedCategory` is the category that an imported file last gave a license. For one that staff have
// edited it is unknown, which is written as ''.
export const up = db =>
  runScript(
    db,
    `
    alter table licenses add column "listedCategory" text;
    update licenses set "listedCategory" = case
      when id in (select "subjectId" from "staffLog" where action like 'PATCH /staff/licenses/%') then ''
      else nullif(category, '') end;
    `,
  );
