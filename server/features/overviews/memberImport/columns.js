// not-a-message: a column's id is its English heading.
import { messages } from '@pelota/rules/language';

const TITLES = messages({
  Name: 'Name|of a person, with surnames',
  'Full name': 'Full name',
  'Given name': 'Given name',
  Surname: 'Surname',
  'Second surname': 'Second surname',
  Email: 'Email',
  'Birth date': 'Birth date',
  Club: 'Club',
  Role: 'Role',
  'License number': 'License number',
  Category: 'Category',
  Expiry: 'Expiry',
});

/** The ids of the template's columns, in its order. */
export const COLUMNS = {
  name: 'Name',
  email: 'Email',
  birthDate: 'Birth date',
  club: 'Club',
  role: 'Role',
  licenseNumber: 'License number',
  category: 'Category',
  expiry: 'Expiry',
};

export const columnTitle = column => TITLES[column];

export const templateTitles = () => Object.values(COLUMNS).map(columnTitle);
