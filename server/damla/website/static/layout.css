* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--brand-text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text-secondary);
  font: 1rem/1.5 var(--font);
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1,
h2,
strong {
  color: var(--text);
  font-weight: 600;
}

/* Safari lacks the limit, and would also hyphenate short words. */
@supports (hyphenate-limit-chars: 13) {
  main {
    hyphens: auto;
    hyphenate-limit-chars: 13;
  }
}

h1 {
  /* On a small phone, a long word must fit on one line. */
  font-size: min(1.625rem, 0.7rem + 7vw - 13px);
  line-height: 1.35;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
}

small {
  display: block;
  font-size: 0.875rem;
}

.site-header {
  display: flex;
  justify-content: center;
  padding: 32px 20px 96px;
  border-radius: 0 0 24px 24px;
  background:
    radial-gradient(
      circle at 100% 0,
      var(--header-ring) 70px,
      transparent 71px 110px,
      var(--header-ring) 111px 150px,
      transparent 151px
    ),
    var(--header);
  color: var(--on-brand);
  font: 600 1.375rem Poppins, sans-serif;
}

.site-header a {
  display: flex;
  align-items: center;
  gap: 12px;
  outline-color: currentColor;
  color: inherit;
  text-decoration: none;
}

.site-header img {
  padding: 6px;
  border-radius: 14px;
  background: var(--on-brand);
}

main {
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  width: min(100%, 600px);
  margin: -64px auto 0;
  padding-inline: clamp(12px, 11vw - 23px, 20px);
}

.site-footer {
  padding: 32px 20px 20px;
  color: var(--text-caption);
  font-size: 0.875rem;
  text-align: center;
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.language-links {
  max-width: 560px;
  margin: 12px auto 0;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  /* Three of the names would otherwise make every page download two more fonts. */
  font-family: system-ui, sans-serif;
}

.site-footer a {
  padding: 12px;
  color: inherit;
  text-decoration: none;
}

.site-footer a:hover,
.site-footer a[aria-current] {
  color: var(--brand-text);
  text-decoration: underline;
  text-underline-offset: 6px;
}

@media print {
  .site-header {
    print-color-adjust: exact;
  }

  .site-footer nav {
    display: none;
  }
}
