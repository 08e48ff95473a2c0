.desktop-page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 5vw, 72px);
  height: 100%;
  background:
    radial-gradient(60% 70% at 35% 45%, var(--accent-surface), transparent), var(--background);
  color: var(--text-primary);
  font:
    14px/1.4 BricolageGrotesque-Regular,
    sans-serif;
}
