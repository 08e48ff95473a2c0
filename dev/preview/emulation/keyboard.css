body {
  --keyboard-height: 0px;
}

body:has(:is(input[dir], textarea):focus) {
  --keyboard-height: var(--open-keyboard-height);
}

body::after {
  content: '';
  position: fixed;
  inset: auto 0 0;
  z-index: 10000;
  height: var(--keyboard-height);
  background: #a9afb8;
}
