const FULL = /quota|\bfull\b|no space|out of space|enough space|ENOSPC/i;

// iOS reports only "Failed to write", so the other message also points at free space.
export class WriteFailure extends Error {
  constructor(cause) {
    const full = FULL.test(`${cause?.name} ${cause?.message}`);
    super(
      full
        ? 'Storage is full, so nothing was saved. Free some space, then try again'
        : 'Nothing was saved: storage could not be written and may be full. Free some space, then try again',
      { cause },
    );
    this.name = 'WriteFailure';
  }
}

export class UnreadableBooks extends Error {
  constructor(message, cause) {
    super(message, { cause });
    this.name = 'UnreadableBooks';
  }
}
