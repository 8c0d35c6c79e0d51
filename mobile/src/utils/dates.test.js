import { execFileSync } from 'node:child_process';

// A process has one time zone, so each case gets a process of its own.
test.each([
  ['Europe/Madrid', '1998-03-04T00:30:00+01:00'],
  ['America/Mexico_City', '1998-03-04T23:30:00-06:00'],
])('in %s, the day picked at %s is stored and shown as 4 March', (TZ, picked) => {
  const script = `import { showDay, toDay } from './dates.js'; const day = toDay(new Date('${picked}')); console.log(day, showDay(day));`;
  const output = execFileSync(
    process.execPath,
    ['--no-warnings', '--input-type=module', '-e', script],
    { cwd: __dirname, env: { TZ } },
  );
  expect(String(output).trim()).toBe('1998-03-04 4 Mar 1998');
});
