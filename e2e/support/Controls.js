import { expect } from '@playwright/test';

// The controls within `root`, found as a screen reader finds them. A text name must match whole.
export class Controls {
  constructor(root) {
    this.root = root;
  }

  role = (role, name) => this.root.getByRole(role, { name, exact: true });
  button = (name) => this.role('button', name);
  heading = (name) => this.role('heading', name);
  field = (name) => this.role('textbox', name);
  // A label with its value, such as "Total: $5.00".
  fact = (name) => this.role('group', name);
  // Screens that are not in view stay in the page, hidden.
  text = (text) => this.root.getByText(text, { exact: true }).filter({ visible: true });
  // A form's footer repeats the first of its messages.
  alert = (text) =>
    this.root.getByRole('alert').filter({ hasText: text, hasNotText: 'Not saved yet.' });

  dialog = (title) => new Controls(this.role('dialog', title));
  group = (title) => new Controls(this.role('group', title));

  // The message under one field: an alert in the nearest box around it that holds no other field.
  errorOf = (name) =>
    this.field(name)
      .locator('xpath=ancestor::*[*[@role="alert"]][1][count(.//input | .//textarea) = 1]')
      .getByRole('alert');

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  pick = (name) => this.role('radio', name).click();
  toggle = (name) => this.role('checkbox', name).click();
  search = (text) => this.root.getByRole('searchbox').fill(text);

  // `values` maps labels to what is typed. Undefined ones are left as they are.
  async fill(values) {
    for (const [name, value] of Object.entries(values)) {
      if (value !== undefined) await this.field(name).fill(String(value));
    }
  }

  async expectValues(values) {
    for (const [name, value] of Object.entries(values)) {
      await expect(this.field(name)).toHaveValue(String(value));
    }
  }

  async expectErrors(messages) {
    for (const [name, message] of Object.entries(messages)) {
      await expect(this.errorOf(name)).toContainText(message);
    }
  }

  async expectFacts(...names) {
    for (const name of names) await expect(this.fact(name)).toBeVisible();
  }

  labels(name) {
    return this.button(name).evaluateAll((all) => all.map((element) => element.ariaLabel));
  }

  // The buttons that match `pattern` are exactly `labels`, in order.
  expectRows(pattern, labels) {
    return expect.poll(() => this.labels(pattern)).toEqual(labels);
  }
}
