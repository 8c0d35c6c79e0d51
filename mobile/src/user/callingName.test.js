import { callingName } from './callingName';

test.each([
  [['María Urrutia', 2014], ['Marta Urrutia', 2014], 'María'],
  [['María José Urrutia', 2014], ['María Pilar Urrutia', 2014], 'María José'],
  [['Jon Urrutia Gil', 2014], ['Jon Urrutia Sanz', 1980], 'Jon · 2014'],
  [['María del Mar Gil', 2014], ['María del Pilar Gil', 2014], 'María del Mar Gil'],
])('%j beside %j is called %s', (one, other, name) => {
  const family = [one, other].map(([fullName, year], id) => ({
    id,
    fullName,
    birthDate: `${year}-02-21`,
  }));
  expect(callingName(family[0], family)).toBe(name);
});
