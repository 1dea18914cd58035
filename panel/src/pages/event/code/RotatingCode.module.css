.timer {
  /* As wide as the code without its quiet zone. */
  margin-inline: 6.5%;
  border-radius: var(--mantine-radius-sm);
  background: var(--damla-muted);

  & > * {
    height: 6px;
    border-radius: inherit;
    background: var(--artwork-violet);
    transform-origin: left;

    &:dir(rtl) {
      transform-origin: right;
    }

    @media (prefers-reduced-motion: no-preference) {
      animation: countDown linear forwards;
    }
  }
}

@keyframes countDown {
  to {
    transform: scaleX(0);
  }
}
