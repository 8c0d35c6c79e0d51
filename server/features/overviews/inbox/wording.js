import { importDefaults } from '../../../modules.js';
import { timeIn } from '../../../services/calendar.js';
import { nameParser } from '../../base/names/names.js';

/** What all the features' files of one name export, as one object. */
export const gathered = async pattern =>
  Object.assign({}, ...(await importDefaults(new URL('../../', import.meta.url), pattern)));

const NOTICES = await gathered(/\bnotices\.js$/);

/** Gives `inWords(notice)` for these notices, whose `values` are JSON. It adds the `title` and the `body`. */
export async function noticeWriter({ db, settings }, notices) {
  const parse = await nameParser(
    db,
    notices.map(notice => notice.values),
  );
  return notice => {
    if (!notice.key) return notice;
    const [title, body] = NOTICES[notice.key](parse(notice.values), instant =>
      timeIn(settings.timeZone, instant),
    );
    return { ...notice, title, body };
  };
}
