// The words for values that the app, the office and the PDFs all show.
import { marked, messages, t } from '../language.js';
import { USUAL_CATEGORIES } from '../match/formats.js';
import { fold } from './names.js';

/** Roles, and the types of license. */
export const ROLE_TITLES = messages({
  player: 'Player',
  delegate: 'Delegate',
  referee: 'Referee',
  athlete: 'Athlete',
  staff: 'Staff',
});

export const LICENSE_STATUS_TITLES = messages({
  requested: 'Requested|license',
  active: 'Active|license',
  pending_renewal: 'Pending renewal',
  expired: 'Expired|license',
  rejected: 'Rejected|license',
  revoked: 'Revoked|license',
});

export const KIND_TITLES = messages({ league: 'League', cup: 'Cup', individual: 'Individual' });

const POSITIONS = new Map([
  ['front', marked('front|position')],
  ['back', marked('back|position')],
]);
const CATEGORIES = [marked('Senior'), marked('Veteran')];

/** The usual categories, positions and disciplines are translated. Any other stays as it was typed. */
export function categoryTitle(name) {
  if (CATEGORIES.includes(name)) return t(name);
  return USUAL_CATEGORIES.includes(name) ? t('Under-{{age}}', { age: name.split('-')[1] }) : name;
}

export const positionTitle = name => (POSITIONS.has(name) ? t(POSITIONS.get(name)) : name);

/** The stored name of a position, from its title in the reader's language. */
export const positionNamed = title =>
  [...POSITIONS.keys()].find(name => positionTitle(name) === title) ?? title;

const DISCIPLINES = [marked('Mano'), marked('Frontenis')];

export const disciplineTitle = name => (DISCIPLINES.includes(name) ? t(name) : name);

export const disciplineNamed = title =>
  DISCIPLINES.find(name => fold(t(name)) === fold(title)) ?? title;
