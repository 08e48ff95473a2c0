@font-face {
  font-family: 'Bricolage Grotesque';
  src: url('BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: bold;
  src: url('BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  src: url('JetBrainsMono-Medium.ttf');
}

[hidden] {
  display: none !important;
}

/* Lengths are in em, so the page scales with the screen. Colours are the app's dark scheme. */
body {
  margin: 0;
  overflow: hidden;
  background: #060c09;
  color: #ffffff;
  font-family: 'Bricolage Grotesque', sans-serif;
  font-size: 2vw;
  cursor: default;
  user-select: none;
}

body,
.stage,
.notice {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.overline {
  margin: 0;
  color: #5fd4a6;
  font-family: 'JetBrains Mono', monospace;
  font-size: 0.75em;
  line-height: 1.4;
}

.heading {
  margin: 0.12em 0 0;
  font-size: 2.25em;
  line-height: 1.16;
  letter-spacing: -0.03em;
}

.heading-suffix {
  color: #3fc592;
}

.caption {
  margin: 0.3em 0 0;
  line-height: 1.3;
}

.caption:empty {
  display: none;
}

.notice {
  display: table;
  background: #14171a radial-gradient(ellipse at 50% 120%, #173529, #14171a 70%);
  text-align: center;
}

.notice-text {
  display: table-cell;
  padding: 0 2em;
  vertical-align: middle;
}

.notice .caption {
  margin-top: 0.7em;
  color: #b4bcb8;
}

@media (orientation: portrait) {
  body {
    font-size: 4vw;
  }
}
