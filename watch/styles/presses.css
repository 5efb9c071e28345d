.segment-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}

.bet {
  display: flex;
  justify-content: space-between;
  gap: var(--space-sm);
  padding-block: 6px;
  /* Off-screen rows skip layout: a tree can hold hundreds. */
  content-visibility: auto;
  contain-intrinsic-block-size: auto 76px;

  .caption {
    white-space: pre-line;
  }
}

.bet-standing {
  display: grid;
  flex: none;
  align-content: start;
  justify-items: end;
  gap: 2px;
  font-size: 0.8125rem;
}

.bet-tree {
  /* Deep trees indent less at each level, so that their text keeps its width. */
  --indent: 18px;

  ul ul ul ul {
    --indent: 7px;
  }

  ul > li {
    position: relative;
    margin-left: 2px;
    padding-left: var(--indent);

    &::before,
    &:not(:last-child)::after {
      position: absolute;
      top: 0;
      left: 0;
      border: 0 solid var(--gold);
      border-left-width: 1.5px;
      content: '';
    }

    &::before {
      width: calc(var(--indent) - 4px);
      height: 18px;
      border-bottom-width: 1.5px;
      border-bottom-left-radius: 8px;
    }

    &:not(:last-child)::after {
      bottom: 0;
    }
  }
}
