@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Montserrat-Regular.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: Vazirmatn;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Vazirmatn-Regular.ttf');
}

@font-face {
  font-family: Vazirmatn;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Vazirmatn-SemiBold.ttf');
}

/* The colours mirror common/palette.ts. */
:root {
  color-scheme: light dark;
  --font: Poppins, Montserrat, Vazirmatn, system-ui, sans-serif;
  --page: #f9fafb;
  --card: #ffffff;
  --muted: #f3f4f6;
  --border: #e5e7eb;
  --field-border: #868e9c;
  --text: #111827;
  --text-secondary: #4b5563;
  --text-caption: #6b7280;
  --brand: #5b4dff;
  --danger: #c81e3a;
  --on-brand: #ffffff;
  --header: #5b4dff;
  --header-ring: #ffffff12;
  --shadow: #1118271a;
  --brand-text: #5243c9;
  --brand-tint: #f0efff;
  --success-text: #15803d;
  --success-tint: #ecfdf5;
  --warning-text: #b45309;
  --warning-tint: #fffbeb;
  --danger-text: #c81e3a;
  --danger-tint: #fef1f3;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0b0f1a;
    --card: #161c2b;
    --muted: #1f2738;
    --border: #2a3347;
    --field-border: #6b7280;
    --text: #f3f4f6;
    --text-secondary: #c3c9d5;
    --text-caption: #9ca3af;
    --header: #2f2794;
    --brand-text: #b3abff;
    --brand-tint: #25225a;
    --success-text: #6ee7b7;
    --success-tint: #0f3026;
    --warning-text: #fcd34d;
    --warning-tint: #382a0c;
    --danger-text: #ff9aa8;
    --danger-tint: #3f1620;
  }
}

/* Poppins lacks Cyrillic and the hooked letters of Hausa. */
:root:lang(ru),
:root:lang(ha) {
  --font: Montserrat, Vazirmatn, system-ui, sans-serif;
}

:root[dir='rtl'] {
  --font: Vazirmatn, Montserrat, system-ui, sans-serif;
}

.tone-brand {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success-text);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning-text);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.tone-neutral {
  background: var(--muted);
  color: var(--text-secondary);
}
