import { readBooksFile } from '@mlm/books/files/backup';
import { Platform } from 'react-native';
import tradeYear from '../../../fixtures/trade-year.json';
import { onAndroid, openApp, shown, tap, title, wait } from '../support/driver';
import { HER_FILE } from '../support/fakeFiles';
import { namesHolding, phone } from '../support/phone';
import { storedBooks } from '../support/sellers';

const YEAR = JSON.stringify(tradeYear);
const herFile = HER_FILE[Platform.OS];

async function pick(file) {
  phone.disk.picked = file;
  await tap('Restore from a file');
}

function expectHerFileAsItWasAndNoCopy() {
  expect(phone.disk.files.get(herFile)).toBe(phone.disk.picked.text);
  expect(namesHolding('DocumentPicker')).toEqual([]);
}

describe.each([
  ['a build of its own', false],
  ['Expo Go', true],
])('in %s', (_, inExpoGo) => {
  beforeEach(async () => {
    phone.disk.inExpoGo = inExpoGo;
    await openApp();
    await tap('More', /^Backup and restore/);
  });

  test('her file is restored, and stays as it was', async () => {
    await pick({ text: YEAR });
    await tap('Restore');
    await wait(100);
    expect(await storedBooks()).toEqual(readBooksFile(YEAR));
    expectHerFileAsItWasAndNoCopy();
  });

  test('her file stays when she cancels', async () => {
    await pick({ text: YEAR });
    await tap('Cancel');
    expectHerFileAsItWasAndNoCopy();
  });

  test.each([
    ['damaged', { text: YEAR.slice(0, 500) }, false, /damaged or cut short/],
    ['unreadable', { text: YEAR }, true, /Unable to read/],
  ])('her file stays when it is %s', async (_, file, readFails, cause) => {
    phone.disk.readFails = readFails;
    await pick(file);
    expect(title()).toBe('Your books were not changed');
    expect(shown()).toContainEqual(expect.stringMatching(cause));
    expectHerFileAsItWasAndNoCopy();
  });

  test('a file that is too large is refused unread, and stays', async () => {
    phone.disk.read = [];
    await pick({ text: YEAR, size: 4 * 1024 ** 3 });
    expect(shown()).toContainEqual(expect.stringMatching(/too large/));
    // On iOS the picker has made its copies before the app hears of the file.
    expect(phone.disk.read).toEqual(onAndroid ? [] : [herFile, 'file:///tmp/Inbox/copy.json']);
    expectHerFileAsItWasAndNoCopy();
  });
});
