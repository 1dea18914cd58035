html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* As on a device, TextInput follows the font scale and ellipsises its placeholder. */
input,
textarea {
  text-overflow: ellipsis;
  font-size: calc(16px * var(--font-scale)) !important;
}

/* react-native-safe-area-context reads its insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 20px 0 0 !important;

  @media (height > 700px) {
    padding: 59px 0 34px !important;
  }
}
