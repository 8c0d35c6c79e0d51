import spanish from '../../../rules/languages/es.json';
import { device, launch, restart, sees, setOnline, tap } from '../../testing/phone';
import { openLeague } from '../../testing/standIn';

test("the app and the server's errors follow the device", async () => {
  await openLeague();
  device.languages = ['gl', 'es'];
  await launch('pelota://sign-in?token=spent');
  await sees(spanish['This link has been used or has expired. Ask for a new one.']);
});

test('a guest with no signal chooses another language, which lasts', async () => {
  await openLeague();
  await launch();
  setOnline(false);
  await tap('Profile', /^Language/, 'Français');
  await sees('Langue', 'Accueil');
  await restart();
  await sees('Bienvenue');
});
