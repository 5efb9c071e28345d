.scoreboard {
  display: grid;
  min-height: 58px;
  grid-template-columns: minmax(0, 1fr) minmax(27%, auto) minmax(0, 1fr);
  overflow: hidden;
  border-radius: 14px;
  background: var(--control);
  color: var(--on-fill);

  > div {
    display: grid;
    align-content: center;
    padding-inline: 10px;
  }

  strong,
  small {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small {
    font-size: 0.75em;
    font-weight: 800;
  }
}

.scoreboard-side {
  font-size: 0.9em;

  &.side-A {
    background: linear-gradient(110deg, var(--side-a-deep), var(--side-a));
  }

  &.side-B {
    background: linear-gradient(110deg, var(--side-b), var(--side-b-deep));
    text-align: right;
  }
}

.scoreboard-status {
  text-align: center;

  strong {
    font-size: 1.3em;
    font-weight: 900;
    line-height: 1.2;
  }

  small {
    color: var(--text-secondary);
    font-size: 0.65em;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
}

.hole-strip {
  display: flex;
  gap: 3px;

  span {
    height: 8px;
    flex: 1;
    border-radius: 3px;
    background: var(--control-strong);
  }

  span:nth-child(10) {
    margin-left: 5px;
  }

  .hole-A {
    background: var(--side-a);
  }

  .hole-B {
    background: var(--side-b);
  }

  .hole-halved {
    background: var(--neutral-fill);
  }
}

.segments {
  display: flex;
  justify-content: space-around;

  div {
    display: grid;
    justify-items: center;
    gap: var(--space-xs);
  }
}

.payment,
.payer {
  display: flex;
  min-width: 0;
  align-items: center;
  gap: var(--space-sm);
  font-weight: 800;
}

.payment {
  > .icon {
    width: 16px;
    color: var(--text-secondary);
  }

  .money {
    margin-left: auto;
    font-size: 1.125rem;
  }
}

.result {
  justify-items: center;
  gap: var(--space-xs);
  border-color: var(--accent-border);
  background: radial-gradient(
      70% 140px at 50% 0,
      var(--accent-glow),
      transparent
    )
    no-repeat var(--card);
  text-align: center;

  > .icon {
    width: 30px;
    height: 30px;
    color: var(--gold);
  }
}

.result-amount {
  color: var(--gold);
  font-size: 2.75rem;
  font-weight: 900;
  line-height: 1.1;

  small {
    font-size: 1.125rem;
  }
}

@media (min-width: 900px) {
  #scoreboard .scoreboard {
    min-height: 88px;
    border-radius: var(--radius-card);
    font-size: 1.625rem;

    > div {
      padding-inline: var(--space-xl);
    }
  }
}
