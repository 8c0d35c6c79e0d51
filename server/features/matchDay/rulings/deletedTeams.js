import { t } from '@pelota/rules/language';

const orDeleted = name => (name === null ? t('A deleted team') : name);

/** A ruling has null for the name of a team that is gone. This puts it into words. */
export const nameDeletedTeams = ruling => ({
  ...ruling,
  homeName: orDeleted(ruling.homeName),
  awayName: orDeleted(ruling.awayName),
  teamName: orDeleted(ruling.teamName),
  byTeamName: orDeleted(ruling.byTeamName),
  teamNames: ruling.teamNames?.map(orDeleted),
});
