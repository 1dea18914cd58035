body {
  background: var(--damla-page);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}

.lucide {
  flex-shrink: 0;
}

[dir='rtl'] :is(.lucide-chevron-right, .lucide-arrow-left, .lucide-log-out) {
  transform: scaleX(-1);
}

/* A value keeps its own direction, and stays aligned with its label. */
[dir='rtl'] input[dir] {
  text-align: right;
}
