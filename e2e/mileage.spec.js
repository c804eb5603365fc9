import { booksOf, trips } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

test('the deduction waits for a rate, and follows a mid-year change', async ({ app }) => {
  for (const day of ['Jun 30, 2026', 'Jul 1, 2026']) {
    await enter.fillTrip(app, { Date: day, Miles: 100 });
    await app.save('trip');
  }
  await expect(app.fact(/^Estimated deduction/)).toBeHidden();
  await app.tap('Set a rate in Settings');
  await app.fill({ 'Rate per mile': '0.725', 'From this date': 'Jul 1, 2026', 'New rate': '0.76' });
  await app.save('rate');
  await app.expectFacts('Total: 200 miles', 'Estimated deduction: $148.50');
  await app.tap('Previous year');
  await expect(app.heading('No trips in 2025')).toBeVisible();
  await expect(app.button('Set a rate in Settings')).toBeVisible();
});

test('readings are checked, and a round trip is doubled only once', async ({ app }) => {
  await enter.fillTrip(app, { 'Start odometer': '1000.2', 'End odometer': '1000.2' });
  await app.tap('Save trip');
  await app.expectErrors({ 'End odometer': 'must be greater than the start' });
  await app.fill({ 'End odometer': '1030.1' });
  await app.expectFacts('This trip counts: 29.9 miles');
  await app.toggle('Round trip');
  await app.save('trip');
  await app.tap(/^Delivery/);
  await app.save('trip');
  await app.expectFacts('Total: 59.8 miles');
});

test('a 51st trip prompts an upgrade, and saves once upgraded', async ({ app }) => {
  await app.restore(booksOf({ trips: trips(50) }));
  await app.go('Money', 'Mileage');
  await app.tap('Add trip');
  await app.answer('Upgrade to Premium', 'See plans');
  await app.tap('Monthly', 'Start plan');
  await expect(app.alert('Premium is on.')).toBeVisible();
  await enter.fillTrip(app, { Miles: 7 });
  await app.save('trip');
  await app.expectFacts('Total: 57 miles');
});
