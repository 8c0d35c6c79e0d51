import { t } from '@pelota/rules/language';
import { Refusal } from '../../../http/errors.js';

/** Past this many, no more are looked for. */
export const MOST_PROBLEMS = 100;

/** Refuses a file that has any problems, each `{line, column, cause}`. */
export function assertNoProblems(found, columnTitle) {
  if (!found.length) return;
  const problems = found.toSorted((a, b) => a.line - b.line).slice(0, MOST_PROBLEMS);
  const fields = Object.fromEntries(
    problems.map(({ line, column, cause }) => [
      `lines.${line}.${column}`,
      t('Line {{line}}, column {{column}}: {{cause}}', {
        line,
        column: columnTitle(column),
        cause,
      }),
    ]),
  );
  throw new Refusal(
    422,
    'invalid',
    t('Nothing was imported. {{firstProblem}}', { firstProblem: Object.values(fields)[0] }),
    {
      fields,
      problems: problems.map(problem => ({ ...problem, column: columnTitle(problem.column) })),
    },
  );
}
