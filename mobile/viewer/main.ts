import { MANIFEST_FILE_NAME, type ShowManifest, type ShowState } from '../src/domain/tv/showFormat';
import { SlidePlayer, TICK_INTERVAL_MS } from '../src/domain/tv/SlidePlayer';
import { fetchJson, POLL_INTERVAL_MS, pollState } from './connection';
import { bindControls, renderControls } from './controls';
import { findElement } from './dom';
import { showSlide } from './stage';

function renderConnection(isConnected: boolean): void {
  findElement('.notice-ended').hidden = isConnected;
  findElement('.stage').hidden = !isConnected;
  findElement('.toggle').hidden = !isConnected;
}

function startPlayer({ slides }: ShowManifest, state: ShowState): SlidePlayer {
  const player = new SlidePlayer(slides.length, state, (index, callbacks) =>
    showSlide(slides[index], callbacks),
  );
  bindControls(player);
  player.handleTick();
  setInterval(() => {
    player.handleTick();
    renderControls(player);
  }, TICK_INTERVAL_MS);
  return player;
}

function playShow(manifest: ShowManifest): void {
  let player: SlidePlayer | undefined;
  let wasPlaying = false;
  document.title = manifest.title;
  pollState({
    onState(state) {
      player ??= startPlayer(manifest, state);
      player.setState(state);
    },
    onConnectionChange(isConnected) {
      renderConnection(isConnected);
      if (!isConnected) {
        wasPlaying = player?.isPlaying() ?? false;
      }
      player?.setPlaying(isConnected && wasPlaying);
    },
  });
}

function loadShow(): void {
  fetchJson<ShowManifest>(MANIFEST_FILE_NAME, manifest => {
    renderConnection(manifest !== null);
    if (manifest) {
      playShow(manifest);
    } else {
      setTimeout(loadShow, POLL_INTERVAL_MS);
    }
  });
}

loadShow();
