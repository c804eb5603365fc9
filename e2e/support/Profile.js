import { chromium, expect } from '@playwright/test';
import { App } from './App.js';

// A Chromium profile on the disk, which outlasts its browser.
export class Profile {
  constructor(folder, options, now) {
    Object.assign(this, { folder, options, now });
  }

  // Starts the browser, and gives its tab before it has gone anywhere.
  async launch() {
    this.context = await chromium.launchPersistentContext(this.folder, this.options);
    await this.context.clock.setSystemTime(new Date(this.now));
    this.devTools = await this.context.browser().newBrowserCDPSession();
    return new App(this.context.pages()[0]);
  }

  async open() {
    const app = await this.launch();
    await app.page.goto('/');
    return app;
  }

  // Ends every process of the browser at once, with no chance to write anything more.
  async kill() {
    const { processInfo } = await this.devTools.send('SystemInfo.getProcessInfo');
    const closed = new Promise((resolve) => this.context.once('close', resolve));
    for (const { id } of processInfo) signal(id, 'SIGKILL');
    await closed;
    const browser = processInfo.find(({ type }) => type === 'browser');
    await expect.poll(() => signal(browser.id, 0)).toBe(false);
  }

  close = () => this.context?.close();
}

// Gives whether the process was still there.
function signal(id, name) {
  try {
    return process.kill(id, name);
  } catch {
    return false;
  }
}
