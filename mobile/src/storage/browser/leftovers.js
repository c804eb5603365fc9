const USER_ID = '[0-9a-f-]{36}';
const OF_AN_ACCOUNT = new RegExp(
  `^(books/${USER_ID}/.+|(purchases/|wipe/|secret/token\\.|secret/premium\\.)${USER_ID})$`,
);
// Another app at this address could use these names too, but would not pad its values as we do.
const OF_THE_DEVICE = ['user', 'appearance'];
const PADDED_LENGTH = 1025;

// What the first release left in localStorage, and nothing else that is there. `local` gives it only
// when needed, since a browser that blocks site data throws at its mere mention.
export function leftoversIn(local) {
  const isOurs = (key) =>
    OF_THE_DEVICE.includes(key) ? local()[key]?.length === PADDED_LENGTH : OF_AN_ACCOUNT.test(key);

  return {
    keys: () => Object.keys(local()).filter(isOurs),
    get: (keys) => keys.map((key) => (isOurs(key) ? local()[key] : null)),
    remove: (keys) => keys.filter(isOurs).forEach((key) => delete local()[key]),
  };
}
