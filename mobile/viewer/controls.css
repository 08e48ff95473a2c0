.progress {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 0;
  height: 0.2em;
  background: #3fc592;
  transition: width 0.1s linear;
}

.toggle {
  position: absolute;
  top: 2em;
  left: 3em;
  padding: 0.7em 1.2em;
  border: 0;
  border-radius: 2em;
  outline: 0;
  background: rgba(6, 12, 9, 0.78);
  color: #ffffff;
  font: inherit;
  font-size: 0.8em;
  font-weight: bold;
  cursor: pointer;
  transition: opacity 0.22s;
}

.toggle:focus {
  box-shadow: 0 0 0 0.1em #3fc592;
}

.toggle.is-playing {
  opacity: 0;
}

.toggle.is-playing:hover,
.toggle.is-playing:focus {
  opacity: 1;
}

.toggle span {
  display: inline-block;
  vertical-align: middle;
}

.toggle-icon {
  margin-right: 0.35em;
  border: solid transparent;
  border-width: 0.42em 0 0.42em 0.7em;
  border-left-color: #3fc592;
}

.is-playing .toggle-icon {
  width: 0.2em;
  height: 0.84em;
  border-width: 0 0.25em;
  border-color: #3fc592;
}

.toggle-hint {
  margin-left: 0.8em;
  color: #b4bcb8;
  font-family: 'JetBrains Mono', monospace;
  font-size: 0.7em;
  font-weight: normal;
}

@media (orientation: portrait) {
  .toggle {
    top: 1.2em;
    left: 1.2em;
    font-size: 1.1em;
  }

  .toggle .toggle-hint {
    display: none;
  }
}
