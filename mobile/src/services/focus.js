// Handing the focus back after a sheet is for a browser's Tab key.
export const rememberFocus = () => () => {};
