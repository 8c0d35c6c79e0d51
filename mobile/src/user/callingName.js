const firstWords = (count, { fullName }) => fullName.split(' ').slice(0, count).join(' ');

const WAYS = [
  user => firstWords(1, user),
  user => firstWords(2, user),
  user => [firstWords(1, user), user.birthDate?.slice(0, 4)].filter(Boolean).join(' · '),
];

/** The shortest way to name someone that fits nobody else in their family. */
export function callingName(user, family) {
  const others = family.filter(({ id }) => id !== user.id);
  const way = WAYS.find(name => others.every(other => name(other) !== name(user)));
  return way ? way(user) : user.fullName;
}
