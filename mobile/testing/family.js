import { screen } from '@testing-library/react-native';
import { device, sees, signIn, tap } from './phone';
import { openLeague } from './standIn';

export const SWITCH = /^Switch person/;

/** All that the phone has stored. */
export const stored = () => [...device.disk.values()].join();

export const invoice = (f, { id }, concept) =>
  f.staff.post('/staff/invoices', { userId: id, concept, amountCents: 1500 });

export async function switchTo(firstName) {
  await tap(SWITCH, new RegExp(firstName));
  await sees(`Hello, ${firstName}`);
}

/** The referee Maite, in front, and her son Oihan, who has an invoice. */
export async function openFamily() {
  const f = await openLeague();
  // In his mother's club he would be in her match's bundle, as a possible stand-in.
  const club = await f.staff.post('/staff/clubs', { name: 'Lizardi Jai' });
  f.son = await f.member('Oihan Etxarri', ['player'], {
    email: f.referee.email,
    birthDate: '2014-02-21',
    clubId: club.id,
  });
  await invoice(f, f.son, 'Pelota school');
  await signIn(f, f.referee);
  await sees('Ready offline');
  await screen.findByLabelText('Switch person, 1 task');
  return f;
}
