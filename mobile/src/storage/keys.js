// books/<user id>/head                                       which generations there are
// books/<user id>/<generation>/<collection>/<number>         one page of records
// books/<user id>/<generation>/<collection>/<number>/spare   the other place that it can be in
// books/<user id>/<generation>/count/0                       how many pages there were at the last opening
export const userPrefix = (userId) => `books/${userId}/`;

export const headKey = (userId) => `${userPrefix(userId)}head`;

export const pageName = (collection, number) => `${collection}/${number}`;

export const pageKey = (userId, generation, collection, number, isSpare) =>
  `${userPrefix(userId)}${generation}/${pageName(collection, number)}${isSpare ? '/spare' : ''}`;

export const userOfHeadKey = (key) => /^books\/([^/]+)\/head$/.exec(key)?.[1];

export function listPages(keys, userId) {
  const prefix = userPrefix(userId);
  return keys
    .filter((key) => key.startsWith(prefix) && key !== headKey(userId))
    .map((key) => {
      const [generation, collection, number, spare] = key.slice(prefix.length).split('/');
      return {
        key,
        generation: Number(generation),
        collection,
        number: Number(number),
        isSpare: Boolean(spare),
      };
    });
}

export const draftsPrefix = (userId) => `drafts/${userId}/`;
