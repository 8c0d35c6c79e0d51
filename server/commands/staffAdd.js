import { LIMITS } from '@pelota/rules/limits';
import { EMAIL_PATTERN, isStaff } from '@pelota/rules/people/accounts';
import { openDatabase } from '../db/open.js';
import { peopleAt } from '../features/people/accounts/addresses.js';
import { holdRegister, insertUser } from '../features/people/accounts/users.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

async function addAccount(db, email, fullName) {
  await holdRegister(db);
  const [known] = await peopleAt(db, email);
  if (known && !isStaff(known))
    throw new StartError(`${email} belongs to a member. Staff need an address of their own.`);
  if (!known)
    await insertUser({ db, now: new Date().toISOString() }, { email, fullName, roles: ['staff'] });
}

export default {
  usage: 'staff-add <email> <name...>',
  description: 'make a staff account',
  async run(address, names) {
    const email = address.trim().toLowerCase();
    const fullName = names.join(' ').trim();
    if (!EMAIL_PATTERN.test(email)) throw new StartError(`"${address}" is not an e-mail address.`);
    if (!fullName || fullName.length > LIMITS.name)
      throw new StartError(`The name must have 1 to ${LIMITS.name} characters.`);

    const settings = readSettings(process.env);
    const database = await openDatabase(settings);
    await database
      .transaction()
      .execute(db => addAccount(db, email, fullName))
      .finally(() => database.destroy());
    console.log(`${email} can sign in at ${settings.publicUrl}/office/`);
  },
};
