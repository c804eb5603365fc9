export const MAX_AMOUNT = 99_999_999_999;
export const MAX_QUANTITY = 999_999;
export const MAX_LINES = 500;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FILE_BYTES = 64 * 1024 * 1024;
