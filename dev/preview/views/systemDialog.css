.system-dialog {
  max-width: 100vw;
  max-height: 96vh;
  padding: 0;
  border: 0;
  border-radius: 26px;
  background: var(--surface);
  color: var(--text-primary);
  font:
    15px/1.4 BricolageGrotesque-Regular,
    sans-serif;

  &::backdrop {
    background: var(--backdrop);
  }

  &.bottom {
    width: 100%;
    margin-bottom: 0;
    border-radius: 26px 26px 0 0;

    .content {
      padding-bottom: 34px;
    }
  }

  .content {
    display: flex;
    flex-direction: column;
    gap: 12px;
    padding: 20px 16px 16px;
    outline: none;
  }

  h2 {
    margin: 0 4px;
    font:
      20px BricolageGrotesque-Bold,
      sans-serif;
    letter-spacing: -0.4px;
  }

  .group {
    max-height: 28vh;
    overflow-y: auto;
    border-radius: 16px;
    background: var(--surface-muted);
  }

  .message {
    margin: 0;
    padding: 12px 14px;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 44px;
    padding: 0 14px;
    color: inherit;
    overflow-wrap: anywhere;
    text-decoration: none;

    & + .row {
      border-top: 1px solid var(--border);
    }

    small {
      flex: none;
      color: var(--accent-text);
    }

    input {
      accent-color: var(--accent);
    }
  }

  .actions {
    display: flex;
    gap: 8px;

    button {
      flex: 1;
      height: 46px;
      border: 0;
      border-radius: 23px;
      background: var(--surface-muted);
      color: inherit;
      font:
        15px BricolageGrotesque-SemiBold,
        sans-serif;
      cursor: pointer;
    }

    button:last-child {
      background: var(--accent);
      color: var(--on-accent);
    }
  }
}
