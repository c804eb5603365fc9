import { stocked } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

test('a customer is added on a sale, found, edited and deleted', async ({ app }) => {
  await app.restore(stocked({ Red: 5 }));
  await enter.addCustomer(app, { Name: 'Customer A', Phone: '555 0100' });
  await enter.fillSale(app, { Red: 2 }, { Date: 'Dec 5, 2026' });
  await app.tap('Customer: None', 'New customer');
  await app.fill({ Name: 'Customer B' });
  await app.save('customer');
  await app.save('sale');

  await app.go('Customers');
  const rows = ['Customer A, No purchases yet', 'Customer B, Last purchase Dec 5, 2026'];
  await app.expectRows(/^Customer /, rows);
  await app.search('5550100');
  await app.expectRows(/^Customer /, [rows[0]]);

  await app.tap('Clear search', rows[1]);
  await app.expectFacts('Total spent: $40.00');
  await app.expectRows(/^(Call|Text|Email)$/, []);
  await app.tap('Edit');
  await app.fill({ Email: 'not an address' });
  await app.tap('Save customer');
  await app.expectErrors({ Email: 'Enter an email like' });
  await app.fill({ Email: 'customer-b@example.com', Birthday: '1990-05-04' });
  await app.save('customer');
  await app.expectFacts('Birthday: May 4, 1990');
  await app.expectRows(/^(Call|Text|Email)$/, ['Email']);

  await app.tap('Delete');
  await app.answer('Delete this customer?', 'Delete');
  await app.expectRows(/^Customer /, [rows[0]]);
  await app.go('Money');
  await app.expectRows(/^Sale to/, ['Sale to Deleted customer, Dec 5, 2026, 2 Red, $40.00']);
});

test('Call, Text and Email hand on exactly the number and the address', async ({ app, page }) => {
  const fields = { Name: 'Customer A', Phone: '(555) 010-0199', Email: 'a+b?x@example.com' };
  await enter.addCustomer(app, fields);
  await app.tap(/^Customer A/);
  await expect(page).toHaveURL(/customer\//);
  // Stands in for the phone's own apps: each link is noted, and not followed.
  await page.evaluate(() => {
    window.handedOn = [];
    window.navigation.addEventListener('navigate', (event) => {
      window.handedOn.push(event.destination.url);
      event.preventDefault();
    });
  });
  await app.tap('Call', 'Text', 'Email');
  await expect
    .poll(() => page.evaluate(() => window.handedOn))
    .toEqual(['tel:5550100199', 'sms:5550100199', 'mailto:a%2Bb%3Fx@example.com']);
});

test('a long email is whole on the customer’s page', async ({ app }) => {
  const email = `${'a'.repeat(49)}@example.com`;
  await enter.addCustomer(app, { Name: 'Customer A', Email: email });
  await app.tap(/^Customer A/);
  await expect(app.text(email)).toBeInViewport({ ratio: 1 });
});
