import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { device, launch, restart, sees, setOnline, tap } from '../../testing/phone';
import { connect } from '../../testing/standIn';

const RELEASES = path.join(__dirname, '../../../releases');

test.each(fs.readdirSync(RELEASES))(
  "a phone's state from %s opens whole, and its unsent draft is sent",
  async release => {
    await connect({ release });
    device.disk = new Map(Object.entries(require(path.join(RELEASES, release, 'phone.json'))));
    device.online = false;
    await launch();
    await restart();
    await sees('Hello, Maite', 'Año nuevo', /Offline copy/);
    await tap('Profile');
    expect(await screen.findByRole('switch', { name: 'Call-ups' })).not.toBeChecked();

    await tap('Home', 'Continue report', 'Undo 2-1');
    expect(await screen.findByLabelText('Score: 2-0')).toBeOnTheScreen();
    setOnline(true);
    await sees('Sent', 'Undo broken ball');
  },
);
