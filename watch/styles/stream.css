/* The picture runs behind the card, so the current scores would give away the putt. */
body[data-tab='stream']:has(.stage:not([hidden]))
  :is(#scoreboard, #standings, #result) {
  display: none;
}

.stage {
  position: relative;
  display: flex;
  height: clamp(360px, 100dvh - 200px, 760px);
  flex-direction: column;
  justify-content: space-between;
  padding: var(--space-sm);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--background);
  color: var(--text);

  &:not([data-status='playing']) {
    background-image: radial-gradient(
      70% 60% at 50% 0,
      var(--accent-glow),
      transparent
    );
  }

  &.full-screen {
    position: fixed;
    z-index: 1;
    height: auto;
    border: 0;
    border-radius: 0;
    inset: 0;
  }

  > div {
    position: relative;
  }

  video {
    position: absolute;
    width: 100%;
    height: 100%;
    inset: 0;
  }
}

@media (orientation: portrait) and (max-width: 599px) {
  .stage video.portrait {
    object-fit: cover;
  }
}

@media (min-width: 900px) {
  .stage {
    height: clamp(360px, 100dvh - 240px, 760px);
  }
}

.stage-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-left: var(--space-xs);

  .icon-button,
  .viewers-pill {
    background: var(--scrim);
    color: var(--on-fill);
  }

  .pill {
    min-height: 28px;
  }
}

.live-pill {
  gap: 6px;
  background: var(--accent);
  color: var(--on-fill);

  &::before {
    width: 6px;
    height: 6px;
    border-radius: var(--radius-pill);
    background: currentcolor;
    content: '';
  }
}

.viewers-pill {
  margin-right: auto;

  .icon {
    width: 15px;
    height: 15px;
  }
}

.stage-notice {
  display: grid;
  max-width: 280px;
  margin-inline: auto;
  justify-items: center;
  gap: var(--space-sm);
  text-align: center;
}

.stage-spinner {
  width: 36px;
  height: 36px;
  border: 4px solid var(--gold-tint);
  border-top-color: var(--gold);
  border-radius: var(--radius-pill);

  @media (prefers-reduced-motion: no-preference) {
    animation: stage-spin 0.9s linear infinite;
  }
}

@keyframes stage-spin {
  to {
    rotate: 1turn;
  }
}

.stage-scoreboard {
  width: min(520px, 100%);
  margin-inline: auto;
}
