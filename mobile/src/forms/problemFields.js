// For a form's `fieldOf`, which says under which of its fields a record's problem stands.

export const sameField = ({ field }) => field;

// A record holds only the rows that are used, so its line at `index` may be a later row.
export const rowOfLine = (rows, index, isUsed) => rows.indexOf(rows.filter(isUsed)[index]);
