import { AccessibilityInfo, ScrollView, TextInput } from 'react-native';
import { field, fill, layOut, onAndroid, openApp, startExpense, tap } from '../support/driver';

test('an error and a confirmation are spoken, where no live region does it', async () => {
  const spoken = jest.fn();
  AccessibilityInfo.announceForAccessibilityWithOptions = spoken;
  await openApp();
  await startExpense('12abc');
  await tap('Save expense');
  await fill({ Amount: '12' });
  await tap('Save expense');
  const expected = expect.arrayContaining(['“12abc” is not a number', 'Expense saved']);
  expect(spoken.mock.calls.map(([message]) => message)).toEqual(onAndroid ? [] : expected);
});

test.each([
  ['Sign out?', ['More', 'Sign out']],
  ['Custom period', ['Custom']],
])('the reader is sent to the title of “%s”', async (heading, taps) => {
  await openApp();
  await tap(...taps);
  const [target, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([target.props.children, event]).toEqual([heading, 'focus']);
});

test('a note grows with its text, and is brought above the keyboard', async () => {
  await openApp();
  await tap('Add expense');
  expect(field('Note').props).toMatchObject({ multiline: true, scrollEnabled: false });
  expect(field('Note').props.numberOfLines).toBeUndefined();

  // It ends 700 points down a form of which the keyboard leaves 400 in view.
  const note = { measureLayout: (parent, report) => report(0, 620, 300, 80) };
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(note);
  await layOut();
  focused.mockRestore();
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 316 });
});
