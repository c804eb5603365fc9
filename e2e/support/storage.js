import { randomBytes, randomUUID } from 'node:crypto';

// What the page's site has stored, as { key: value }.

// Runs in the page. Stores `values`, and gives everything that the app's database then holds.
function exchange(values) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('direct-seller-books');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('values', 'readwrite');
      const store = transaction.objectStore('values');
      for (const [key, value] of Object.entries(values)) store.put(value, key);
      const [keys, texts] = [store.getAllKeys(), store.getAll()];
      transaction.onabort = () => reject(transaction.error);
      transaction.oncomplete = () =>
        resolve(Object.fromEntries(keys.result.map((key, index) => [key, texts.result[index]])));
      opening.result.close();
    };
  });
}

export const readDatabase = (page) => page.evaluate(exchange, {});
export const writeDatabase = (page, values) => page.evaluate(exchange, values);

export const readLocalStorage = (page) => page.evaluate(() => ({ ...localStorage }));
export const writeLocalStorage = (page, values) =>
  page.evaluate((all) => void Object.assign(localStorage, all), values);

// Sets the site's quota, until the result is called. Chromium goes on using the room that it last
// measured, so this must come before the site's first write.
export async function limitStorage(page, quotaSize) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => devTools.send('Storage.overrideQuotaForOrigin', { origin });
}

// Leaves no room for as much as `size` more bytes.
export async function fillDatabase(page, size) {
  const store = (bytes) =>
    writeDatabase(page, { [`filler/${randomUUID()}`]: randomBytes(bytes).toString('latin1') });
  for (let bytes = 2 ** 16; bytes >= size;) {
    await store(bytes).catch(() => (bytes /= 2));
  }
}
