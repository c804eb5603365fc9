// A commission's or an expense's amount stays above zero, and counts the other way if it is `reversed`.
export const signedAmountOf = (entry) => (entry.reversed ? -entry.amount : entry.amount);
