// Gives the props with which the cell at `index` of a `list` reports where it is. A phone does so
// whenever the cell moves.
export const useCellLayout = (list, index, onLayout) => ({ onLayout });
