/**
 * The stand-in's fixed records, all made up: a league of three teams in which Haizpe have beaten
 * Ribalta, and Aldapa meet Ribalta later today with the referee appointed.
 */
export async function addFixedRecords(federation) {
  const player = await federation.account(['player'], 'Iñaki Peña');
  const homeDelegate = await federation.account(['delegate'], 'Amaia Goikoa');
  const awayDelegate = await federation.account(['delegate'], 'Carmen Ibáñez');
  const league = await federation.competition('league', { name: 'First Division' });
  const pair = async (one, other) => [await federation.member(one), await federation.member(other)];

  const home = await federation.team(league, 'Aldapa', {
    players: [player, await federation.member('Unai Sarasola')],
    delegates: [homeDelegate],
  });
  const away = await federation.team(league, 'Ribalta', {
    players: await pair('Álvaro Muñoz', 'Diego Sáenz'),
    delegates: [awayDelegate],
  });
  const third = await federation.team(league, 'Haizpe', {
    players: await pair('Ander Goñi', 'Beñat Iriarte'),
  });

  const played = await federation.schedule(league, third, away, {
    scheduledAt: federation.inDays(-7),
  });
  await federation.sign(played, [
    [15, 12],
    [13, 15],
    [10, 8],
  ]);
  const match = await federation.schedule(league, home, away, {
    round: '2',
    scheduledAt: federation.inDays(0.25),
  });
  return { league, home, away, third, played, match, player, homeDelegate, awayDelegate };
}
