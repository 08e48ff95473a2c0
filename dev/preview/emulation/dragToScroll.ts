const MIN_DRAG_PIXELS = 6;
/** These follow a mouse drag themselves. */
const DRAGGABLE_SELECTOR = 'input, textarea, canvas, [role="slider"], [data-testid="map"]';

type Axis = 'x' | 'y';

function isScrollable(element: Element, axis: Axis): boolean {
  const { overflowX, overflowY } = getComputedStyle(element);
  return axis === 'x'
    ? overflowX === 'auto' && element.scrollWidth > element.clientWidth
    : overflowY === 'auto' && element.scrollHeight > element.clientHeight;
}

/** As for a finger, `touch-action` leaves an axis to the app's own gesture. */
function findScrollContainer(element: HTMLElement | null, axis: Axis): HTMLElement | null {
  if (!element || isScrollable(element, axis)) return element;
  const allowsPan = ['auto', 'manipulation', `pan-${axis}`].includes(
    getComputedStyle(element).touchAction,
  );
  return allowsPan ? findScrollContainer(element.parentElement, axis) : null;
}

function followDrag(start: MouseEvent): void {
  const target = start.target as HTMLElement;
  if (start.button !== 0 || target.closest(DRAGGABLE_SELECTOR)) return;
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let container: HTMLElement | null = null;
  let containerTop: number | undefined;
  let previous = start;

  function handleMove(event: MouseEvent): void {
    const left = previous.clientX - event.clientX;
    const top = previous.clientY - event.clientY;
    if (!container && Math.hypot(left, top) >= MIN_DRAG_PIXELS) {
      container = findScrollContainer(target, Math.abs(left) > Math.abs(top) ? 'x' : 'y');
      window.addEventListener('click', click => click.stopPropagation(), options);
    }
    if (container) {
      // While a sheet follows the mouse, its list stays still.
      const previousTop = containerTop;
      containerTop = container.getBoundingClientRect().top;
      if (containerTop === previousTop) container.scrollBy({ left, top });
      window.getSelection()?.empty();
      previous = event;
    }
  }

  window.addEventListener('mousemove', handleMove, options);
  // The click that ends a drag comes after `mouseup`.
  window.addEventListener('mouseup', () => setTimeout(() => controller.abort()), options);
}

/** Lets a mouse scroll a list as a finger does, and keeps the end of a drag from counting as a tap. */
export function enableDragToScroll(): void {
  window.addEventListener('mousedown', followDrag, { capture: true });
}
