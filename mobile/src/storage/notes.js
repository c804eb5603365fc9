import { readJson, writeJson } from './values';

// What this device has learnt about one user, outside her books:
//   emailProven   she has entered a code that was mailed to her
//   declined      the keys of found books that she chose to start without
export const notesKey = (userId) => `notes/${userId}`;

export const readNotes = async (storage, userId) =>
  (await readJson(storage, notesKey(userId)).catch(() => null)) ?? {};

export const addNotes = async (storage, userId, notes) =>
  writeJson(storage, notesKey(userId), { ...(await readNotes(storage, userId)), ...notes });
