// The store's fault tests prove nothing unless the fake really sets each platform's traps.
import { createFakeAsyncStorage, succeeds } from './support/stores';

const long = (letter) => letter.repeat(1025);

function holding(platform, values) {
  const storage = createFakeAsyncStorage(platform);
  storage.load(values);
  return storage;
}

test('Android saves a value over 2 MB and then cannot read it', async () => {
  const storage = createFakeAsyncStorage('android');
  await storage.setItem('key', '€'.repeat(700_000));
  await expect(storage.getItem('key')).rejects.toThrow(/too big/);
});

test('Android is full at 6 MB', async () => {
  const storage = holding('android', { a: 'x'.repeat(6 * 2 ** 20 - 10) });
  await expect(storage.setItem('b', 'x'.repeat(10))).rejects.toThrow(/full/);
});

test('a full browser says so only in the name of its error', async () => {
  const storage = createFakeAsyncStorage('web');
  storage.fill();
  const full = { name: 'QuotaExceededError', message: '' };
  await expect(storage.setItem('key', 'x')).rejects.toMatchObject(full);
});

test.each([
  ['android', { a: long('2'), b: long('2') }],
  ['ios', { a: long('2'), b: long('1') }],
  ['web', { a: long('2'), b: long('2') }],
])('a multiSet that is killed is atomic except on iOS (%s)', async (platform, left) => {
  const storage = holding(platform, { a: long('1'), b: long('1') });
  storage.kill({ after: 1 });
  const entries = Object.entries({ a: long('2'), b: long('2') });
  expect(await succeeds(storage.multiSet(entries))).toBe(false);
  expect(storage.dump()).toEqual(left);
});

describe('iOS', () => {
  test('loses a value that is killed while shrinking into the manifest', async () => {
    const storage = holding('ios', { key: long('1') });
    storage.kill({ after: 1 });
    await succeeds(storage.setItem('key', 'short'));
    storage.restart();
    expect(await storage.getAllKeys()).toEqual(['key']);
    expect(await storage.getItem('key')).toBeNull();
  });

  test('forgets a key after a failed read, for good once the manifest is written', async () => {
    const storage = holding('ios', { key: long('1') });
    storage.failRead('key');
    await expect(storage.getItem('key')).rejects.toThrow(/Failed to read/);
    expect([await storage.getItem('key'), await storage.getAllKeys()]).toEqual([null, []]);
    expect(storage.dump()).toEqual({ key: long('1') });
    await storage.setItem('other', '1');
    expect(storage.dump()).toEqual({ other: '1' });
  });

  test('serves an unsaved value until it restarts', async () => {
    const storage = holding('ios', { key: long('1') });
    storage.fail();
    await expect(storage.setItem('key', long('2'))).rejects.toThrow(/Failed to write value/);
    expect(await storage.getItem('key')).toBe(long('2'));
    storage.restart();
    expect(await storage.getItem('key')).toBe(long('1'));
  });

  test('keeps a retried new key only if a small key is written too', async () => {
    const storage = createFakeAsyncStorage('ios');
    storage.fail({ after: 1 });
    await expect(storage.setItem('key', long('1'))).rejects.toThrow(/manifest/);
    await storage.setItem('key', long('1'));
    expect(storage.dump()).toEqual({});
    await storage.setItem('small', '1');
    expect(storage.dump()).toEqual({ key: long('1'), small: '1' });
  });
});
