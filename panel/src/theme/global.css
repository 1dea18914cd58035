:root {
  --damla-chartMuted: color-mix(
    in srgb,
    var(--artwork-violet) 38%,
    var(--damla-card)
  );
}

body {
  background: var(--damla-page);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}

/* A long word in a name or title must not widen its table or card. */
:is(a, p) > bdi {
  overflow-wrap: anywhere;
}

.lucide {
  flex-shrink: 0;
}

[dir='rtl'] :is(.lucide-chevron-right, .lucide-arrow-left, .lucide-log-out) {
  transform: scaleX(-1);
}

/* A value keeps its own direction, and stays aligned with its label. */
input,
textarea {
  unicode-bidi: plaintext;
}

:where([dir='rtl'])
  :where(input, textarea):not([autocomplete='one-time-code']) {
  text-align: right;
}
