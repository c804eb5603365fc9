// Gives a function that hands the focus back to the button that has it now, unless something else
// has taken it. It waits for the screen behind a sheet to come back within reach.
export function rememberFocus() {
  const opener = document.activeElement.closest('button, [role=radio]');
  return () =>
    void setTimeout(() => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    });
}

export const focusOn = (view) => view.focus();

// A browser reads an alert by itself.
export function announce() {}
