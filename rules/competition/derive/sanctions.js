/** The table points `deducted` from a team by these rulings, and whether it has `withdrawn`. */
export function sanctionsOf(teamId, rulings) {
  const own = rulings.filter(ruling => ruling.teamId === teamId);
  return {
    deducted: own.reduce((sum, { kind, points }) => sum + (kind === 'deduction' ? points : 0), 0),
    withdrawn: own.some(({ kind }) => kind === 'withdrawal'),
  };
}
