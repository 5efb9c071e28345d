.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.button {
  display: inline-flex;
  min-height: 48px;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: 0 var(--space-lg);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--control);
  font-weight: 800;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;

  &.primary {
    border-color: var(--accent-border);
    background: var(--accent)
      linear-gradient(
        110deg,
        var(--accent-deep),
        var(--accent-bright),
        var(--accent-deep)
      );
    box-shadow: 0 4px 20px var(--accent-glow);
    color: var(--on-fill);
  }

  &.danger {
    border-color: transparent;
    background: var(--accent-tint);
    color: var(--accent-text);
  }

  &.compact {
    min-height: 44px;
    border-radius: var(--radius-pill);
    font-size: 0.875rem;
  }
}

.icon-button {
  display: inline-grid;
  width: 44px;
  height: 44px;
  flex: none;
  place-items: center;
  border-radius: var(--radius-pill);
  color: var(--text-secondary);
  cursor: pointer;
}

.button,
.icon-button {
  &:hover {
    filter: brightness(1.12);
  }

  &:active {
    opacity: 0.65;
  }
}

.field {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 11px var(--space-md);
  border: 1.5px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--control);
  font-weight: 700;

  &::placeholder {
    color: var(--text-secondary);
  }

  &:focus-visible {
    border-color: var(--text-secondary);
    outline: none;
  }
}

.error {
  color: var(--accent-text);
  font-size: 0.8125rem;
  font-weight: 700;

  &:empty {
    display: none;
  }
}

.pill {
  display: inline-flex;
  min-width: 44px;
  min-height: 26px;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  padding: 0 10px;
  border-radius: var(--radius-pill);
  font-size: 0.875rem;
  font-weight: 800;
  white-space: nowrap;
}

.tone-neutral {
  background: var(--control);
  color: var(--text-secondary);
}

.tone-gold {
  background: var(--gold-tint);
  color: var(--gold);
}

.tone-sideA {
  background: var(--side-a-tint);
  color: var(--side-a-text);
}

.tone-sideB {
  background: var(--side-b-tint);
  color: var(--side-b-text);
}

.tone-sideASolid {
  background: var(--side-a);
  color: var(--on-fill);
}

.tone-sideBSolid {
  background: var(--side-b);
  color: var(--on-fill);
}

.avatar {
  display: inline-grid;
  width: 32px;
  height: 32px;
  flex: none;
  place-items: center;
  border-radius: var(--radius-pill);
  font-size: 0.875rem;
  font-weight: 800;
}

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
  font-size: 0.8125rem;
  font-weight: 700;
}

.icon-tile {
  display: grid;
  width: 68px;
  height: 68px;
  margin-bottom: var(--space-sm);
  place-items: center;
  border-radius: 19px;
  background: var(--gold-tint);
  color: var(--gold);

  .icon {
    width: 31px;
    height: 31px;
  }
}

.empty-state {
  display: grid;
  max-width: 380px;
  margin: auto;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-xl);
  text-align: center;
}

.dialog {
  width: min(380px, 100% - 24px);
  margin: auto;
  padding: var(--space-xl) var(--space-lg) var(--space-lg);
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: inherit;
  overflow-wrap: anywhere;

  &[open] {
    display: grid;
    gap: var(--space-sm);
  }

  &::backdrop {
    background: var(--scrim);
  }

  p {
    margin-bottom: var(--space-sm);
  }

  .button {
    white-space: normal;
  }
}

.toast {
  position: fixed;
  z-index: 1;
  top: var(--space-md);
  left: 50%;
  width: min(420px, 100% - 24px);
  padding: var(--space-lg);
  border: 1px solid var(--control-strong);
  border-radius: var(--radius-card);
  background: var(--control);
  box-shadow: 0 8px 24px var(--scrim);
  font-size: 0.875rem;
  font-weight: 800;
  translate: -50%;
}
