import type {Page} from '@playwright/test';

declare global {
  var heldTimers: {holding: boolean; fire(): void};
}

function install() {
  const {setTimeout: start, clearTimeout: stop} = window;
  const held = new Map<unknown, () => void>();
  globalThis.heldTimers = {
    holding: false,
    fire() {
      for (const [id, action] of [...held]) if (held.delete(id)) action();
    },
  };
  Object.assign(window, {
    setTimeout(action: (...values: unknown[]) => void, delay = 0, ...values: unknown[]) {
      if (!globalThis.heldTimers.holding || delay < 500 || delay > 10_000) return start(action, delay, ...values);
      const id = start(() => undefined);
      held.set(id, () => action(...values));
      return id;
    },
    clearTimeout(id: number) {
      held.delete(id);
      stop(id);
    },
  });
}

/** Keeps a verdict or a prompt on the screen until it has been inspected. Pausing the whole clock would stop axe too. */
export async function heldTimers(page: Page) {
  await page.addInitScript(install);
  return {
    hold: (holding = true) => page.evaluate(holding => void (globalThis.heldTimers.holding = holding), holding),
    fire: () => page.evaluate(() => globalThis.heldTimers.fire()),
  };
}
