.scorecard {
  --mark-size: 23px;
  width: 100%;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  border-spacing: 0;
  background: var(--card);
  font-size: 0.875rem;
  font-weight: 800;
  table-layout: fixed;
  text-align: center;

  .names {
    width: 17%;
  }

  .totals {
    width: 11%;
  }

  .current {
    background: var(--gold-tint);
  }

  th {
    font-weight: 800;
  }

  th:first-child {
    overflow: hidden;
    padding-left: 10px;
    font-size: 0.9em;
    text-align: left;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  thead th {
    height: 2.2em;
    background: var(--control);
  }

  td {
    position: relative;
  }

  .detail {
    height: 1.8em;
    color: var(--text-secondary);
    font-size: 0.8em;
  }

  .player {
    height: 3em;
  }

  .running {
    height: 2.8em;
  }

  :is(.player, .running) > * {
    border-top: 1px solid var(--border);
  }

  .player th,
  .running td {
    color: var(--side);
  }

  .winner {
    background: var(--side-tint);
  }

  .player .total {
    font-size: 1.1em;
    font-weight: 900;
    line-height: 1.1;
  }

  .total small {
    display: block;
    color: var(--text-secondary);
    font-size: 0.7em;
  }
}

.gross {
  display: inline-grid;
  width: var(--mark-size);
  height: var(--mark-size);
  place-content: center;
  font-weight: 900;

  &:is(.circle, .doubleCircle) {
    border: 1px solid;
    border-radius: 50%;
    color: var(--gold);
  }

  &:is(.square, .doubleSquare) {
    border: 1px solid var(--text-secondary);
    border-radius: 4px;
  }

  &:is(.doubleCircle, .doubleSquare) {
    border-width: 3px;
    border-style: double;
  }
}

.stroke-dots {
  position: absolute;
  top: 3px;
  right: 2px;
  display: flex;
  gap: 2px;

  i {
    width: 4px;
    height: 4px;
    border-radius: 50%;
    background: var(--gold);
  }
}

.net {
  position: absolute;
  right: 1px;
  bottom: 0;
  color: var(--text-secondary);
  font-size: 0.65em;
  line-height: 1.1;
}

@media (min-width: 900px) {
  .scorecard {
    --mark-size: 30px;
    font-size: 1rem;
  }

  .stroke-dots {
    top: 6px;
    right: 6px;

    i {
      width: 5px;
      height: 5px;
    }
  }

  .net {
    right: 5px;
    bottom: 3px;
  }
}
