export const MAX_AMOUNT = 99_999_999_999;
export const MAX_QUANTITY = 999_999;
export const MAX_LINES = 500;
export const MAX_COUNT_LINES = 10_000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FILE_BYTES = 64 * 1024 * 1024;

// Below the limit on a file, so that whatever can be saved can be restored.
export const MAX_BOOKS_BYTES = 60 * 1024 * 1024;
