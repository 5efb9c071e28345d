body {
  display: flex;
  min-height: 100dvh;
  flex-direction: column;
  background: radial-gradient(
      70% 380px at 50% 0,
      var(--accent-tint),
      transparent
    )
    no-repeat;
}

body > :is(header, main, footer) {
  width: 100%;
  max-width: 1120px;
  margin-inline: auto;
  padding-inline: var(--space-md);
}

.top-bar {
  display: flex;
  min-height: 64px;
  align-items: center;
  gap: var(--space-xs);
}

.brand {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 10px;
  margin-right: auto;
  font-size: 1.25rem;
  font-weight: 900;
  text-decoration: none;
}

.site-footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  margin-top: auto;
  padding-block: var(--space-md);

  a {
    padding-block: 13px;
  }
}

.round-heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  column-gap: var(--space-sm);
  padding-inline: var(--space-xs);

  .title {
    font-size: 1.25rem;
  }

  .caption {
    grid-column: 1 / -1;
  }
}

.round,
.round-main,
.round-aside,
#standings,
[role='tabpanel'] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-md);
}

#result:empty,
#connection:empty {
  display: none;
}

[role='tablist'] {
  display: flex;
  justify-content: space-between;
  overflow-x: auto;
  border-bottom: 1px solid var(--border);
  scrollbar-width: none;
}

[role='tab'] {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: var(--space-xs);
  padding-inline: var(--space-xs);
  border-bottom: 3px solid transparent;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 800;
  outline-offset: -2px;
  cursor: pointer;

  &[aria-selected='true'] {
    border-color: var(--accent);
    color: var(--text);
  }
}

.tab-badge {
  min-width: 18px;
  padding: 1px 5px;
  border-radius: var(--radius-pill);
  background: var(--accent);
  color: var(--on-fill);
  font-size: 0.6875rem;

  &:empty {
    display: none;
  }
}

.download {
  background: radial-gradient(
      90% 140px at 50% 0,
      var(--accent-tint),
      transparent
    )
    no-repeat var(--card);
}

.store-links {
  display: flex;
  gap: var(--space-sm);

  > * {
    flex: 1;
  }
}

.notice {
  display: grid;
  width: min(420px, 100%);
  margin-inline: auto;
  gap: var(--space-md);
  padding-block: 6vh var(--space-xl);

  .empty-state {
    padding: 0 var(--space-md) var(--space-md);
  }

  .title {
    font-size: 1.75rem;
  }

  .download .title {
    font-size: 1.375rem;
  }
}

.code-form {
  display: flex;
  gap: var(--space-sm);
}

.code {
  font-size: 1.25rem;
  font-weight: 900;
  letter-spacing: 0.2em;
  text-align: center;
  text-transform: uppercase;
}

p.code {
  color: var(--gold);
  font-size: 2.25rem;
}

@media (min-width: 900px) {
  body > :is(header, main, footer) {
    padding-inline: var(--space-xl);
  }

  .top-bar {
    min-height: 80px;
  }

  .round {
    grid-template-columns: minmax(0, 1fr) 340px;
    gap: var(--space-lg) var(--space-xl);
  }

  .round > :is(.round-heading, #connection, #scoreboard) {
    grid-column: 1 / -1;
  }

  .round-heading .title {
    font-size: 2rem;
  }

  .round-heading .caption {
    font-size: 0.9375rem;
  }

  [role='tablist'] {
    justify-content: start;
    gap: var(--space-xl);
  }

  [role='tab'] {
    font-size: 1rem;
  }
}
