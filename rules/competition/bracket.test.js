import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BracketsManager } from 'brackets-manager';
import { InMemoryDatabase } from 'brackets-memory-db';
import fc from 'fast-check';
import { holds } from '../testing/arbitraries.js';
import { buildBracket, championOf, isMatch } from './bracket.js';
import { paddedSlots, seedNumbers, seededSlots } from './draw.js';

const teamsOf = count => Array.from({ length: count }, (_, index) => `t${index + 1}`);

test('sixteen seeds take the standard places', () => {
  assert.deepEqual(seedNumbers(16), [1, 16, 8, 9, 4, 13, 5, 12, 2, 15, 7, 10, 3, 14, 6, 11]);
});

test('for 2 to 64 teams, the first round and the champion agree with brackets-manager', async () => {
  for (let count = 2; count <= 64; count++) {
    const slots = seededSlots(teamsOf(count));
    const storage = new InMemoryDatabase();
    const peer = new BracketsManager(storage);
    await peer.create.stage({
      tournamentId: 0,
      name: 'Cup',
      type: 'single_elimination',
      seeding: paddedSlots(teamsOf(count)),
      settings: { seedOrdering: ['inner_outer'], balanceByes: false },
    });
    const participants = await storage.select('participant');
    const firstRound = await storage.select('match', { round_id: 0 });
    assert.deepEqual(
      slots,
      firstRound
        .flatMap(match => [match.opponent1, match.opponent2])
        .map(side => side && participants[side.id].name),
    );

    const winners = fc.sample(fc.constantFrom('home', 'away'), {
      seed: count,
      numRuns: slots.length,
    });
    const rounds = buildBracket(slots, ({ slot }) => ({ winner: winners[slot] }));
    for (const [id, tie] of rounds.flat().entries()) {
      if (isMatch(tie))
        await peer.update.match({
          id,
          [winners[tie.slot] === 'home' ? 'opponent1' : 'opponent2']: { result: 'win' },
        });
    }
    assert.equal(championOf(rounds), (await peer.get.finalStandings(0))[0].name);
  }
});

test('wherever the byes are, n teams play n - 1 matches, and the order of signing does not matter', () => {
  const anySlots = fc
    .array(fc.boolean(), { maxLength: 64, size: 'max' })
    .map(filled =>
      paddedSlots([true, ...filled, true].map((team, index) => (team ? `t${index}` : null))),
    );
  holds(anySlots, fc.infiniteStream(fc.nat()), (slots, picks) => {
    const resultOf = slot => ({ winner: slot % 3 ? 'home' : 'away' });
    const signed = new Map();
    const ready = () =>
      buildBracket(slots, tie => signed.get(tie.slot))
        .flat()
        .filter(tie => tie.home && tie.away && !signed.has(tie.slot));
    for (let ties = ready(); ties.length; ties = ready()) {
      const { slot } = ties[picks.next().value % ties.length];
      signed.set(slot, resultOf(slot));
    }
    assert.equal(signed.size, slots.filter(Boolean).length - 1);
    assert.deepEqual(
      buildBracket(slots, tie => signed.get(tie.slot)),
      buildBracket(slots, tie => resultOf(tie.slot)),
    );
  });
});
