import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

// A process cannot reliably change its own zone, so each gets a child.
const script = fileURLToPath(new URL('./support/daysInZone.js', import.meta.url));

// Santiago's clocks skip midnight once a year; the last two are the far ends of the date line.
test.each([
  ['America/Chicago', '2026-02-02T23:30-06:00'],
  ['Pacific/Auckland', '2026-02-02T00:30+13:00'],
  ['America/Santiago', '2026-02-02T23:59-03:00'],
  ['Pacific/Kiritimati', '2026-02-02T00:00+14:00'],
  ['Pacific/Pago_Pago', '2026-02-02T23:59-11:00'],
])('in %s, %s is Feb 2 and no day of the year shifts', (TZ, moment) => {
  const output = execFileSync(process.execPath, [script, moment], { env: { ...process.env, TZ } });
  expect(JSON.parse(output)).toEqual({
    today: '2026-02-02',
    shifted: [],
    lastMonth: { from: '2026-02-01', to: '2026-02-28' },
    months: 12,
  });
});
