@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../mobile/assets/fonts/JetBrainsMono-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

/*
 * A phone keeps the layout of a screen that another one covers. Without one, a virtualized list
 * measures every row as empty and mounts them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll bars take no space. */
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#root :is(input[dir], textarea) {
  outline: none;
}

.startup-message {
  margin: auto;
  padding: 24px;
  color: #636d68;
  font:
    15px BricolageGrotesque-Regular,
    sans-serif;
}
