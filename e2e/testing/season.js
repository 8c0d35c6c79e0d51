// A made-up federation of a real size: 30 clubs on 15 courts, 150 pairs in 12 series, and 15 referees.
const words = text => text.split(' ');
const TOWNS = words(
  'Aia Altsasu Amezketa Andoain Aoiz Arbizu Azkoitia Bera Bergara Burlata Deba Eibar Elizondo Errezil Etxalar Getaria Goizueta Hernani Irun Irurtzun Lazkao Leitza Lesaka Mutriku Oiartzun Orio Tafalla Tolosa Urnieta Zumaia',
);
const NAMES = words(
  'Aitor Aimar Ane Asier Eneko Garazi Iker Irati Jon Julen Leire Maider Mikel Nahia Nerea Oier Peio Olatz Uxue Xabier',
);
const SURNAMES = words(
  'Agirre Arana Beloki Etxarri Galarza Goñi Iriarte Irujo Lasa Mendia Olaiz Oroz Peña Retegi Sarasola Tolosa Ugalde Zabala',
);
const SERIES_SIZES = [14, 14, 14, ...Array(9).fill(12)];

export const CLUBS = TOWNS.map(town => `${town} Pilota`);
export const SERIES = SERIES_SIZES.map((_, index) => `Series ${index + 1}`);

const csv = (name, rows) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.map(row => row.join(';')).join('\r\n')),
});

/** The files of its members and its teams. */
export function seasonFiles() {
  const members = [];
  function member(role, club) {
    const serial = members.length;
    const name = `${NAMES[serial % 20]} ${SURNAMES[(Math.floor(serial / 20) + (serial % 20)) % 18]}`;
    members.push([
      name,
      `person${serial}@example.org`,
      '17/05/1994',
      club,
      role,
      5000 + serial,
      'Senior',
      '31/12/2027',
    ]);
    return name;
  }
  const delegates = CLUBS.map(club => member('delegate', club));
  for (const club of CLUBS.slice(0, 15)) member('referee', club);
  const teams = SERIES.flatMap((name, index) => Array(SERIES_SIZES[index]).fill(name)).map(
    (series, pair) => {
      const club = (pair * 7) % CLUBS.length;
      const players = [0, 1].map(() => member('player', CLUBS[club]));
      return [
        series,
        CLUBS[club],
        TOWNS[club],
        ...players,
        delegates[club],
        `Frontón ${TOWNS[club - (club % 2)]}`,
      ];
    },
  );
  return {
    members: csv('members.csv', [
      ['Name', 'Email', 'Birth date', 'Club', 'Role', 'License number', 'Category', 'Expiry'],
      ...members,
    ]),
    teams: csv('teams.csv', [
      ['Competition', 'Club', 'Team', 'Player 1', 'Player 2', 'Delegate', 'Venue'],
      ...teams,
    ]),
  };
}
