const LOAD_TIMEOUT_MS = 15000;

export function findElement(selector: string, parent: ParentNode = document): HTMLElement {
  const element = parent.querySelector<HTMLElement>(selector);
  if (!element) {
    throw new Error(`selector ${selector} matches no element`);
  }
  return element;
}

/** Calls `onSettled` once: with true after `successEvent`, and with false on an error or timeout. */
export function waitForLoad(
  element: HTMLElement,
  successEvent: string,
  onSettled: (isLoaded: boolean) => void,
): void {
  const timer = setTimeout(() => settleLoad(false), LOAD_TIMEOUT_MS);
  let isSettled = false;

  function settleLoad(isLoaded: boolean): void {
    if (!isSettled) {
      isSettled = true;
      clearTimeout(timer);
      onSettled(isLoaded);
    }
  }

  element.addEventListener(successEvent, () => settleLoad(true));
  element.addEventListener('error', () => settleLoad(false));
}
