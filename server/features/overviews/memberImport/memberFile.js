import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { COLUMNS, columnTitle } from './columns.js';
import { hasWholeName, settleNameColumn } from './names.js';
import { readTableFile } from '../imports/tableFile/tableFile.js';
import { namesTotal } from '../imports/words.js';
import { columnOf } from './vocabulary.js';

const LIKE_A_DATE = /\d\D+\d+\D+\d|\d{4}/;

const MEMBER_LIST = {
  columnOf,
  titleOf: columnTitle,
  settle: settleNameColumn,
  mostRows: LIMITS.importRows,
  missingFrom: columns =>
    [
      !hasWholeName(columns) && COLUMNS.name,
      !columns.includes(COLUMNS.birthDate) && COLUMNS.birthDate,
    ].filter(Boolean),
  noHeader: () =>
    t('No header was found. The file needs the columns {{nameColumn}} and {{birthDateColumn}}.', {
      nameColumn: columnTitle(COLUMNS.name),
      birthDateColumn: columnTitle(COLUMNS.birthDate),
    }),
  isTotal: (typed, cells) =>
    !LIKE_A_DATE.test(typed[COLUMNS.birthDate].slice(0, 60)) && cells.some(namesTotal),
};

export const readMemberFile = bytes => readTableFile(bytes, MEMBER_LIST);
