import { useMemo } from 'react';

/** A read of standings as the `table` that each of its rows is given. */
export const useTable = ({ data: rows, firstPage }, format) =>
  useMemo(() => ({ format, rows, ties: firstPage?.ties ?? [] }), [format, rows, firstPage]);
