import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Runs in the page. Gives the faults of layout in what is in front.
function layoutFaults() {
  const TARGET = 44;
  const CONTROLS =
    'input, textarea, button, a, [role=button], [role=radio], [role=checkbox], [role=tab]';
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const front = [...document.querySelectorAll('[role=dialog]')].findLast(isShown) ?? document.body;
  const faults = new Set();

  if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');
  for (const control of [...front.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height, left, right } = control.getBoundingClientRect();
    if (Math.round(width) < TARGET || Math.round(height) < TARGET) {
      faults.add(`"${nameOf(control)}" is ${Math.round(width)} × ${Math.round(height)}`);
    }
    if (left < -1 || right > innerWidth + 1) faults.add(`"${nameOf(control)}" leaves the screen`);
  }

  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const holder = texts.currentNode.parentElement;
    if (!texts.currentNode.data.trim() || !isShown(holder)) continue;
    range.selectNode(texts.currentNode);
    const { left, right } = range.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) faults.add(`"${nameOf(holder)}" leaves the screen`);
    if (holder.role === 'button' || holder.closest('button')) {
      if (holder.scrollWidth > holder.clientWidth + 1) faults.add(`"${nameOf(holder)}" is cut off`);
    }
  }
  return [...faults];
}

// Runs in the page. Fades are driven from script, so it waits until no style changes for a while.
export async function stillness() {
  await document.fonts.ready;
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  // A spinner never stops.
  for (let frames = 0; frames < 90 && quietFrames < 5; frames += 1, quietFrames += 1) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

export async function expectSoundLayout(page, name) {
  await page.evaluate(stillness);
  expect.soft(await page.evaluate(layoutFaults), `layout of ${name}`).toEqual([]);
}

// Checks what is on screen. The checks are soft, so that one run lists every fault.
export async function audit(page, name) {
  await expectSoundLayout(page, name);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
  }
  // The app has no frames, so axe can run in the page itself, which is much quicker.
  const axe = () =>
    new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // What lies behind a dialog is dimmed on purpose, so only the dialog is held to contrast.
  const runs = (await page.getByRole('dialog').count())
    ? [
        axe().disableRules('color-contrast'),
        axe().include('[role=dialog]').withRules('color-contrast'),
      ]
    : [axe()];
  for (const run of runs) {
    const serious = (await run.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes: [{ html, failureSummary }] }) => `${id}: ${html} ${failureSummary}`);
    expect.soft(serious, `axe on ${name}`).toEqual([]);
  }
}
