import assert from 'node:assert/strict';
import { test } from 'node:test';
import { missingPairs, roundRobin } from './fixtures.js';

test('for 2 to 30 teams, everyone hosts everyone once in two legs and plays at most once a round', () => {
  for (let count = 2; count <= 30; count++) {
    const teams = Array.from({ length: count }, (_, index) => `t${index}`);
    const rounds = roundRobin(teams, 2);
    assert.equal(rounds.flat().length, count * (count - 1));
    assert.equal(new Set(rounds.flat().map(String)).size, count * (count - 1));
    for (const round of rounds) assert.equal(new Set(round.flat()).size, count - (count % 2));
    const homes = teams.map(
      team =>
        roundRobin(teams, 1)
          .flat()
          .filter(([home]) => home === team).length,
    );
    assert.ok(
      Math.max(...homes) - Math.min(...homes) <= 1,
      `home matches of ${count} teams: ${homes}`,
    );
  }
});

test('nobody is at home, or away, three times running', () => {
  for (let count = 2; count <= 30; count++) {
    const teams = [...Array(count).keys()];
    const pairs = roundRobin(teams, 4).flat();
    for (const team of teams) {
      const courts = pairs
        .filter(pair => pair.includes(team))
        .map(([home]) => (home === team ? 'H' : 'A'));
      assert.doesNotMatch(courts.join(''), /HHH|AAA/, `team ${team} of ${count}`);
    }
  }
});

test('a pair that has met counts as met, whoever was at home', () => {
  const lacking = (legs, existing) =>
    missingPairs(
      [...'ABC'],
      legs,
      existing.split(' ').map(pair => [...pair]),
    )
      .map(pair => pair.join(''))
      .sort();
  assert.deepEqual(lacking(2, 'AB AB AC'), ['BC', 'CA', 'CB']);
  for (const existing of ['AB BC CA', 'BA CB AC']) assert.deepEqual(lacking(1, existing), []);
});
