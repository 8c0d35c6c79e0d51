import { SIDES } from '@pelota/rules/formats';
import { OFFICIAL_TITLES, outcomeLine, sideOf } from '@pelota/rules/matches';
import { namesFrom, reportInWords } from '@pelota/rules/reportText';
import { countedResult } from '@pelota/rules/results';
import { roundLabel } from '@pelota/rules/rounds';
import { capitalise } from '@pelota/rules/text';
import { among } from '../../db/rows.js';
import { conflict } from '../../http/errors.js';
import { timeIn } from '../../services/calendar.js';
import { sendPdf } from '../../services/pdf.js';
import { playerIdsIn } from './players.js';
import { openReport } from './reports.js';
import { selectSigned, toSigned } from './versions.js';

/** The PDF of the signed version that stands, or of the one at `revision`. */
export async function reportPdf(call, matchId, revision) {
  const { db, settings } = call;
  const { match, competition, officials } = await openReport(call, matchId);
  const row = await selectSigned(db, matchId)
    .where(...(revision ? ['revision', '=', revision] : ['stands', '=', 1]))
    .executeTakeFirst();
  if (!row) throw conflict('not_signed', 'Only a signed report can be downloaded.');

  const signed = toSigned(row);
  const people = await db
    .selectFrom('users')
    .select(['id as userId', 'fullName'])
    .where(among('id', playerIdsIn(signed)))
    .execute();
  const result = countedResult(signed, competition.format);
  const time = instant => timeIn(settings.timeZone, instant);
  return sendPdf(call, `report-${matchId}.pdf`, {
    kind: signed.stands ? 'Match report' : 'Match report (no longer stands)',
    title: signed.title,
    subtitle: `${competition.name} · ${roundLabel(match.round)} · ${competition.discipline}, ${competition.category}, ${competition.season}`,
    grid: [
      ['', ...signed.sets.map((_, index) => `Set ${index + 1}`), 'Sets'],
      ...SIDES.map(side => [
        sideOf(signed, side).name,
        ...signed.sets.map(set => set[side]),
        result[`${side}Sets`],
      ]),
    ],
    facts: {
      Result: [capitalise(outcomeLine({ ...signed, winner: result.winner }))],
      Date: [[time(match.scheduledAt), match.venue].filter(Boolean).join(', ')],
      ...reportInWords(signed, signed, namesFrom(people)),
      Officials: officials.map(
        ({ fullName, role }) => `${fullName} (${OFFICIAL_TITLES[role].toLowerCase()})`,
      ),
    },
    signatureImage: signed.signatureImage,
    closing: `Signed by ${signed.signerName} on ${time(signed.signedAt)}. Report ${matchId}, revision ${signed.revision}.`,
  });
}
