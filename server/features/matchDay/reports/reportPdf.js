import { roundTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { matchTitle, outcomeLine, sideOf } from '@pelota/rules/match/matches';
import { countedResult } from '@pelota/rules/match/results';
import { whoPlayed } from '@pelota/rules/report/content';
import { namesFrom, reportInWords } from '@pelota/rules/report/reportText';
import { OUTCOME_LINES, responseLine } from '@pelota/rules/report/responses';
import { capitalise } from '@pelota/rules/text/names';
import { labelled } from '@pelota/rules/text/punctuation';
import { categoryTitle, disciplineTitle } from '@pelota/rules/text/terms';
import { conflict, noAccess } from '../../../http/errors.js';
import { dayIn, timeIn } from '../../../services/calendar.js';
import { sendPdf } from '../../../services/pdf.js';
import { teamsCopy } from './reports.js';
import { findSigned, responsesTo } from './versions.js';

const WITH_DUTY = {
  main: fullName => t('{{fullName}} (referee)', { fullName }),
  assistant: fullName => t('{{fullName}} (assistant referee)', { fullName }),
  delegate: fullName => t('{{fullName}} (match delegate)', { fullName }),
};

function describe(signed, responses) {
  const { federationName, timeZone, format, category, season, officials, players } =
    signed.asSigned;
  const match = { ...signed, ...signed.asSigned.match };
  const result = countedResult(signed, format);
  const showTime = instant => timeIn(timeZone, instant);
  const licensed = [
    ...whoPlayed(signed, match).map(({ userId }) => players.find(each => each.userId === userId)),
    ...officials,
  ];

  return {
    federationName,
    madeAt: signed.signedAt,
    kind: signed.stands ? t('Match report') : t('Match report (no longer stands)'),
    title: matchTitle(signed.asSigned.match),
    subtitle: `${match.competitionName} · ${roundTitle(match)} · ${disciplineTitle(format.discipline)}, ${categoryTitle(category)}, ${season}`,
    grid: [
      ['', ...signed.sets.map((_, index) => t('Set {{number}}', { number: index + 1 })), t('Sets')],
      ...SIDES.map(side => [
        sideOf(match, side).name,
        ...signed.sets.map(set => set[side]),
        result[`${side}Sets`],
      ]),
    ],
    facts: headed({
      Result: [capitalise(outcomeLine({ ...match, winner: result.winner }))],
      Date: [[showTime(match.scheduledAt), match.venue].filter(Boolean).join(', ')],
      ...reportInWords(signed, { match, format, nameOf: namesFrom(players), showTime }),
      Officials: officials.map(({ fullName, role }) => WITH_DUTY[role](fullName)),
      Licenses: [
        licensed
          .map(({ fullName, licenseNumber }) =>
            labelled(fullName, licenseNumber ?? t('none|license')),
          )
          .join(' · '),
      ],
    }),
    signatureImage: signed.signatureImage,
    closing: t('Signed by {{signerName}} on {{time}}. Report {{matchId}}, revision {{revision}}.', {
      signerName: signed.signerName,
      time: showTime(signed.signedAt),
      matchId: signed.matchId,
      revision: signed.revision,
    }),
    postscript: responses.length > 0 && [
      t('Added since, and not part of what was signed:'),
      ...responses.map(each =>
        [responseLine(each, match, showTime), OUTCOME_LINES[each.outcome]]
          .filter(Boolean)
          .join(' '),
      ),
    ],
  };
}

/** The PDF of the signed version that stands, or of the one at `revision`. It is made of that version and the sides' responses alone. */
export async function reportPdf(call, matchId, revision) {
  const copy = await teamsCopy(call, matchId);
  if (copy && revision && revision !== copy.revision)
    throw noAccess(t('You have no access to earlier versions.'));
  const signed = copy ?? (await findSigned(call.db, matchId, revision));
  if (!signed) throw conflict('not_signed', t('Only a signed report can be downloaded.'));

  const responses = (await responsesTo(call.db, matchId)).filter(
    each => each.revision === signed.revision && each.response !== 'signed',
  );
  const { language = 'en', match, timeZone } = signed.asSigned;
  const nameWords = [
    t('Match report'),
    dayIn(timeZone, match.scheduledAt),
    ...SIDES.map(side => sideOf(match, side).name),
    revision ? `v${revision}` : '',
  ];
  return sendPdf(call, nameWords, language, () => describe(signed, responses));
}
