.moment-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr));
  gap: var(--space-md);
}

.moment-tile {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  font-size: 0.875rem;

  .moment-caption {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.moment-thumbnail {
  position: relative;
  display: block;
  width: 100%;
  aspect-ratio: 4 / 5;
  background: var(--control-strong);
  cursor: pointer;

  &:hover {
    filter: brightness(1.08);
  }

  &:focus-visible {
    outline-offset: -4px;
  }

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    inset: 0;
    object-fit: cover;
  }

  .pill {
    position: absolute;
    left: var(--space-sm);
  }

  .moment-hole {
    top: var(--space-sm);
  }
}

.moment-hole {
  background: var(--accent);
  color: var(--on-fill);
}

.moment-duration {
  bottom: var(--space-sm);
  background: var(--scrim);
  color: var(--on-fill);

  .icon {
    width: 13px;
    height: 13px;
  }
}

.moment-byline {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) 0 var(--space-xs) var(--space-md);

  > div {
    min-width: 0;
    flex: 1;
  }
}

.moment-caption {
  margin: 0 var(--space-md) var(--space-md);
  font-weight: 700;
  overflow-wrap: anywhere;
}

.moment-player {
  width: min(720px, 100% - 24px);
  max-width: none;
  margin: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: var(--text);

  &::backdrop {
    background: var(--scrim);
    backdrop-filter: blur(6px);
  }

  .moment-byline {
    padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  }

  video {
    display: block;
    width: 100%;
    max-height: calc(100dvh - 220px);
    background: var(--background);
  }

  .moment-caption {
    margin: var(--space-md) var(--space-lg) var(--space-lg);
  }
}
