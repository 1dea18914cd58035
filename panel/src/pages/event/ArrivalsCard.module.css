.bars {
  display: flex;
  align-items: flex-end;
  gap: 0.375rem;
  height: 6.5rem;

  & > * {
    flex: 1;
    min-height: 3px;
    border-radius: 6px 6px 2px 2px;
    background: var(--damla-chartMuted);
  }

  & > :last-child {
    background: var(--artwork-violet);
  }
}
