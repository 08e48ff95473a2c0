.phone-frame {
  --screen-radius: 48px;
  --bezel-width: 11px;

  position: relative;
  flex: none;
  border: var(--bezel-width) solid #0b0d0e;
  border-radius: calc(var(--screen-radius) + var(--bezel-width));
  background: #0b0d0e;
  box-shadow:
    0 0 0 2px #565d60,
    0 30px 70px rgb(6 12 9 / 30%);

  iframe {
    display: block;
    border: 0;
    border-radius: var(--screen-radius);
    background: var(--background);
  }

  .status-bar,
  .home-indicator {
    position: absolute;
    pointer-events: none;
  }

  .contrasting-shape,
  .home-indicator {
    backdrop-filter: grayscale(1) brightness(0.8) invert(1) contrast(100);
  }

  .status-bar {
    inset: 0 0 auto;
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 2px 30px 0 48px;
    font:
      16px BricolageGrotesque-SemiBold,
      sans-serif;

    .contrasting-shape {
      height: 14px;
    }
  }

  .camera-cutout {
    position: absolute;
    left: 50%;
    width: 108px;
    height: 30px;
    border-radius: 15px;
    background: #0b0d0e;
    translate: -50% -45%;
  }

  .home-indicator {
    bottom: 8px;
    left: 50%;
    width: 134px;
    height: 5px;
    border-radius: 3px;
    translate: -50%;
  }

  &.small {
    --screen-radius: 18px;

    .status-bar {
      padding: 0 4px 0 12px;
    }

    .contrasting-shape {
      scale: 0.75;
    }
  }
}
