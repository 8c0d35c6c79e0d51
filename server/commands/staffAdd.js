import { EMAIL_PATTERN, isStaff } from '@pelota/rules/accounts';
import { LIMITS } from '@pelota/rules/limits';
import { openDatabase } from '../db/open.js';
import { holderOfAddress, insertUser } from '../features/people/accounts/users.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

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
    const db = await openDatabase(settings);
    try {
      const known = await holderOfAddress(db, email);
      if (known && !isStaff(known))
        throw new StartError(`${email} belongs to a member. Staff need an address of their own.`);
      if (!known)
        await insertUser(
          { db, now: new Date().toISOString() },
          { email, fullName, roles: ['staff'] },
        );
      console.log(`${email} can sign in at ${settings.publicUrl}/office/`);
    } finally {
      await db.destroy();
    }
  },
};
