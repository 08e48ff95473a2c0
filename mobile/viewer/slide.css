.slide,
.backdrop,
.media,
.media video,
.scrim {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.slide {
  background: #060c09;
  opacity: 0;
  transition: opacity 0.8s;
}

.slide.is-visible {
  opacity: 1;
}

.backdrop,
.media {
  background-position: center;
  background-repeat: no-repeat;
  background-size: cover;
}

.slide-photo .media {
  background-size: contain;
}

/* It grows with the text, so that a long caption is as legible as a short one. */
.scrim {
  height: auto;
  background: linear-gradient(
    rgba(6, 12, 9, 0),
    rgba(6, 12, 9, 0.14) 2.8em,
    rgba(6, 12, 9, 0.62) 7em,
    rgba(6, 12, 9, 0.88)
  );
}

.text {
  padding: 7em 15em 2.1em 2.4em;
  text-align: left;
  text-shadow: 0 0.03em 0.25em rgba(6, 12, 9, 0.7);
  word-wrap: break-word;
}

.has-long-heading .heading {
  font-size: 1.5em;
}

.sketch {
  position: absolute;
  right: 2.2em;
  bottom: 2.2em;
  width: 11.2em;
}

.sketch-image {
  display: block;
  width: 100%;
}

.marker {
  position: absolute;
  width: 0.4em;
  height: 0.4em;
  margin: -0.26em;
  border: 0.06em solid #ffffff;
  border-radius: 50%;
  background: #3fc592;
  box-shadow: 0 0 0 0.24em rgba(63, 197, 146, 0.3);
}

.slide-title .text {
  padding: 5.4em 11.5em 1.6em 1.85em;
  font-size: 1.3em;
}

.slide-closing .scrim {
  height: 100%;
  background: rgba(6, 12, 9, 0.55);
}

.slide-closing .text {
  position: absolute;
  right: 27em;
  bottom: 50%;
  left: 0;
  padding: 0 0 0 2.4em;
  margin-bottom: -2.8em;
}

.slide-closing .sketch {
  bottom: 50%;
  width: 22.4em;
  margin-bottom: -7.6em;
}

@media (orientation: portrait) {
  .slide .text {
    right: 0;
    bottom: 0;
    padding: 7em 1.4em 2em;
    margin: 0;
    font-size: 1em;
  }

  .sketch {
    top: 1.2em;
    right: 1.2em;
    bottom: auto;
    width: 9em;
  }

  .slide-closing .sketch {
    top: auto;
  }
}

@media (prefers-reduced-motion: reduce) {
  .slide {
    transition: none;
  }
}
