import { isStaff } from '@pelota/rules/people/accounts';
import { openDatabase } from '../db/open.js';
import { peopleAt } from '../features/people/accounts/addresses.js';
import { updateUser } from '../features/people/accounts/users.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

/** The account stays, without its address, so that the staff log still has the name. */
async function closeAccount(db, email) {
  const [user] = await peopleAt(db, email);
  if (!isStaff(user)) throw new StartError(`No staff account has the address ${email}.`);
  await updateUser(db, user, { email: null });
}

export default {
  usage: 'staff-remove <email>',
  description: "end a staff account's access",
  async run(address) {
    const email = address.trim().toLowerCase();
    const database = await openDatabase(readSettings(process.env));
    await database
      .transaction()
      .execute(db => closeAccount(db, email))
      .finally(() => database.destroy());
    console.log(`${email} can no longer sign in.`);
  },
};
