import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { device, launch, restart, sees, setOnline, tap } from '../../testing/phone';
import { connect } from '../../testing/standIn';
import { sendRequest } from '../services/server';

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

test('a draft that 0.2.0 left in a conflict over its entries keeps them, and those of the other official', async () => {
  await connect({ release: '0.2.0' });
  const disk = require(path.join(RELEASES, '0.2.0/phone.json'));
  const key = Object.keys(disk).find(each => each.endsWith('/draft'));
  const { version, value } = JSON.parse(disk[key]);
  const incident = text => ({ minute: 3, text });
  const [{ token }] = require(path.join(RELEASES, '0.2.0/replies.json')).filter(
    ({ url }) => url === '/me/receipts',
  );
  const { data: current } = await sendRequest({
    method: 'PUT',
    url: `/reports/${value.report.id}`,
    headers: { authorization: `Bearer ${token}` },
    data: { revision: 0, starters: value.report.starters, sets: [], incidents: [incident('Rain')] },
  });
  const draft = {
    ...value,
    content: { ...value.content, incidents: [incident('Wet floor')] },
    steps: [...value.steps, { kind: 'incidents.added', before: { incidents: [] } }],
    problem: { kind: 'conflict', current },
  };
  device.disk = new Map(
    Object.entries({ ...disk, [key]: JSON.stringify({ version, value: draft }) }),
  );
  await launch();
  await restart(`pelota://reports/${value.report.id}`);
  await sees('Sent', 'Undo 2-1');
  await tap('Full report');
  for (const text of ['Rain', 'Wet floor'])
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});
