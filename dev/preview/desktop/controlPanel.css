.control-panel {
  box-sizing: border-box;
  display: grid;
  gap: 12px;
  width: 340px;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;

  header,
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 38px;
  }

  h1 {
    margin: 0 4px;
    font:
      24px BricolageGrotesque-Bold,
      sans-serif;
    letter-spacing: -0.7px;
  }

  section {
    padding: 14px 16px 8px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
  }

  h2 {
    margin: 0 0 4px;
    color: var(--text-muted);
    font:
      11px JetBrainsMono-Medium,
      monospace;
    text-transform: uppercase;
  }

  p {
    margin: 8px 0 4px;
    color: var(--text-muted);
    font-size: 12px;
  }

  button,
  select {
    height: 30px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    background: var(--surface-muted);
    color: inherit;
    font:
      13px BricolageGrotesque-SemiBold,
      sans-serif;
    cursor: pointer;
  }

  select {
    width: 190px;
  }

  .row button {
    flex: 1;
  }

  .danger {
    background: var(--danger-surface);
    color: var(--danger-text);
  }

  [role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat;
    background-color: var(--coastline);
    appearance: none;
    cursor: pointer;
    transition: background 150ms;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }

  .thumbnails {
    display: grid;
    grid-template-columns: repeat(8, 1fr);
    gap: 3px;
    max-height: 114px;
    margin-top: 4px;
    overflow-y: auto;

    button {
      height: 36px;
      padding: 0;
      overflow: hidden;
      border-radius: 7px;
    }

    [aria-pressed='false'] {
      filter: grayscale(1);
      opacity: 0.25;
    }

    img {
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
  }
}
