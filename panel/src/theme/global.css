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

[dir='rtl'] :is(input, textarea):not([autocomplete='one-time-code']) {
  text-align: right;
}
