.chat {
  display: flex;
  height: clamp(320px, 100dvh - 264px - var(--banner-height, 0px), 640px);
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.round:has(#connection:not(:empty)) .chat {
  --banner-height: 48px;
}

/* The reversed column keeps the scroll position at the newest message. */
.chat-history {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: var(--space-sm);
  overflow-y: auto;
  padding: var(--space-md);
  outline-offset: -2px;

  > .button {
    flex: none;
    align-self: center;
  }
}

.message {
  display: flex;
  max-width: 92%;
  align-items: center;

  &.own {
    align-self: end;
    text-align: right;
  }

  &.own .bubble {
    border-radius: 16px 16px 4px;
    background: var(--accent-tint);
  }
}

.bubble {
  min-width: 0;
  padding: var(--space-sm) var(--space-md);
  border-radius: 16px 16px 16px 4px;
  background: var(--control);
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-wrap;

  strong {
    color: var(--gold);
  }
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-top: 1px solid var(--border);

  > :is(.name, .error) {
    grid-column: 1 / -1;
  }

  .icon-button {
    background: var(--accent);
    color: var(--on-fill);
  }
}

.posting-as {
  display: flex;
  align-items: center;
  gap: var(--space-sm);

  button {
    margin-block: -13px;
    padding-block: 13px;
    color: var(--gold);
    cursor: pointer;
  }
}

@media (min-width: 900px) {
  .chat {
    height: clamp(320px, 100dvh - 340px - var(--banner-height, 0px), 640px);
  }
}
