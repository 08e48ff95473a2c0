import { createRoot } from 'react-dom/client';

import { enableDragToScroll } from './emulation/dragToScroll';

const MIN_DESKTOP_WIDTH = 760;

async function startPreview(container: Element): Promise<void> {
  const isDesktop = window.frameElement === null && window.innerWidth >= MIN_DESKTOP_WIDTH;
  const { loadPage } = await (isDesktop ? import('./desktop/DesktopPage') : import('./AppPage'));
  if (window.frameElement) {
    enableDragToScroll();
  }
  const page = await loadPage();
  createRoot(container).render(page);
}

void startPreview(document.querySelector('#root')!).catch((error: Error) => {
  document.querySelector('.startup-message')!.textContent = `Preview failed: ${error.message}`;
  throw error;
});
