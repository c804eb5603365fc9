// books/<user id>/head                                 format version and current generation
// books/<user id>/<generation>/<collection>/<number>   one page of records
// books/<user id>/<generation>/count/0                 how many pages there were at the last opening
export const userPrefix = (userId) => `books/${userId}/`;
export const headKey = (userId) => `${userPrefix(userId)}head`;
export const pageKey = (userId, generation, collection, number) =>
  `${userPrefix(userId)}${generation}/${collection}/${number}`;

export const userOfHeadKey = (key) => /^books\/([^/]+)\/head$/.exec(key)?.[1];

export function listPages(keys, userId) {
  const prefix = userPrefix(userId);
  return keys
    .filter((key) => key.startsWith(prefix) && key !== headKey(userId))
    .map((key) => {
      const [generation, collection, number] = key.slice(prefix.length).split('/');
      return { key, generation: Number(generation), collection, number: Number(number) };
    });
}
