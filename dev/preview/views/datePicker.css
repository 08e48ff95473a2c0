.date-picker {
  display: flex;
  flex-direction: column;
  gap: 8px;

  input {
    height: 44px;
    padding: 0 14px;
    border: 1px solid var(--border);
    border-radius: 14px;
    outline-color: var(--accent);
    background: var(--surface-muted);
    color: inherit;
    font:
      15px JetBrainsMono-Medium,
      monospace;
  }

  input::-webkit-calendar-picker-indicator {
    display: none;
  }

  .rdp-root {
    --rdp-accent-color: var(--accent-text);
    --rdp-day-width: min(44px, 12vw);
    --rdp-day-height: var(--rdp-day-width);
    --rdp-day_button-width: calc(var(--rdp-day-width) - 2px);
    --rdp-day_button-height: var(--rdp-day_button-width);
    --rdp-selected-border: 0;
    --rdp-outside-opacity: 0.65;
  }

  .rdp-month_caption {
    padding-left: 8px;
    font:
      16px BricolageGrotesque-SemiBold,
      sans-serif;
  }

  .rdp-selected .rdp-day_button {
    background: var(--accent);
    color: var(--on-accent);
    font:
      15px BricolageGrotesque-SemiBold,
      sans-serif;
  }
}
