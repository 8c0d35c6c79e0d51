import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNamedAfterClub, surnameOf } from './surnames.js';

test('a player is known by their first surname', () => {
  for (const [fullName, surname] of Object.entries({
    Irujo: 'Irujo',
    'Maite Etxarri': 'Etxarri',
    'Jokin Altuna Etxeberria': 'Altuna',
    'Jon Ander Albisu': 'Albisu',
    'Iker Ander': 'Ander',
    'José Javier Zabaleta Lasa': 'Zabaleta',
    'Unai Xabier Laso Goñi': 'Laso',
    'María del Carmen de la Fuente Ruiz': 'de la Fuente',
    'Maite Ruiz de Larramendi Goñi': 'Ruiz',
    'Pere Ribes i Soler': 'Ribes',
    'Ane M. San Martín': 'San Martín',
    'Jean-Pierre Etcheverry-Ducassou': 'Etcheverry-Ducassou',
  }))
    assert.equal(surnameOf(fullName), surname);
});

test("a team is named after its club if it adds no more than a letter or a number to the club's words", () => {
  const isAfter = name => isNamedAfterClub(name, 'C.P. Aiá Pilota Elkartea');
  assert.ok(['Aia', 'AIA B', 'Aia 2', 'Aia Pilota III', 'Aia "A"'].every(isAfter));
  assert.ok(!['Altuna / Imaz', 'Aia (Altuna)', 'B', ''].some(isAfter));
});
