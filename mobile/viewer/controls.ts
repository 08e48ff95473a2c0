import type { SlidePlayer } from '../src/domain/tv/SlidePlayer';
import { findElement } from './dom';

/** Old TV browsers have no `KeyboardEvent.key`. A remote's OK key reports Enter. */
const KEY_CODES = {
  enter: 13,
  space: 32,
  playPause: 179,
  tizenPlayPause: 10252,
  play: 415,
  pause: 19,
};

/** Whether the show plays after the key, or null for a key that is not a control. */
function getRequestedPlayback(keyCode: number, isPlaying: boolean): boolean | null {
  switch (keyCode) {
    case KEY_CODES.enter:
    case KEY_CODES.space:
    case KEY_CODES.playPause:
    case KEY_CODES.tizenPlayPause:
      return !isPlaying;
    case KEY_CODES.play:
      return true;
    case KEY_CODES.pause:
      return false;
    default:
      return null;
  }
}

export function bindControls(player: SlidePlayer): void {
  function applyInput(isPlaying: boolean): void {
    player.setPlaying(isPlaying);
    // A focused button would stay visible, and would turn the same key into a click.
    findElement('.toggle').blur();
  }

  document.body.addEventListener('click', () => applyInput(!player.isPlaying()));
  document.addEventListener('keydown', event => {
    const isPlaying = getRequestedPlayback(event.keyCode, player.isPlaying());
    if (isPlaying !== null && !event.repeat) {
      event.preventDefault();
      applyInput(isPlaying);
    }
  });
}

export function renderControls(player: SlidePlayer): void {
  findElement('.progress').style.width = `${100 * player.getProgress()}%`;
  const toggle = findElement('.toggle');
  const className = player.isPlaying() ? 'toggle is-playing' : 'toggle is-paused';
  if (toggle.className !== className) {
    toggle.className = className;
    findElement('.toggle-label').textContent = player.isPlaying() ? 'Pause' : 'Play';
  }
}
