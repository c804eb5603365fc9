import { diallable } from '@mlm/books/text/phoneNumbers';
import { Linking } from 'react-native';
import { onAndroid, openApp, tap, title } from '../support/driver';
import { make } from '../support/sellers';

const NO_APP = 'No app available to handle this';

async function openCustomer() {
  const customer = make.customer({ phone: '(555) 010-0199', email: 'a+b?x@example.com' });
  await openApp({ customers: [customer] });
  await tap('Customers', /^Customer A, /);
}

test('the buttons dial only the digits, and mail only the address', async () => {
  await openCustomer();
  await tap('Call', 'Text', 'Email');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'tel:5550100199',
    'sms:5550100199',
    'mailto:a%2Bb%3Fx@example.com',
  ]);
});

test.each([
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(+1) 555.010.0199', '+15550100199'],
  ['555-010-0199 / 555-010-0200', '5550100199'],
  ['030/23125000', '03023125000'],
  ['٥٥٥ ٠١٠ ٠١٩٩', '5550100199'],
  ['Home 1: 555-010-0199', '5550100199'],
  ['555-010-0199 555-010-0200', ''],
  ['555-010-0199 ext. 12', '5550100199'],
  ['home 555 010 0199, work 555 010 0100', '5550100199'],
])('%s is dialled as %s', (typed, digits) => expect(diallable(typed)).toBe(digits));

test('with no app to take it, she is told so', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);
  await openCustomer();
  await tap('Email');
  expect(title()).toBe(NO_APP);
});

if (onAndroid) {
  test('an app that Android hides from canOpenURL is still opened', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    await openCustomer();
    await tap('Call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100199');
    expect(title()).toBe('Customer');
  });
} else {
  test('cancelling the call prompt is not taken for a missing app', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await openCustomer();
    await tap('Call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100199');
    expect(title()).toBe('Customer');
  });
}
