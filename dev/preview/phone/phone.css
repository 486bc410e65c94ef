body {
  overflow: hidden;
  background: #111111;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone overlays its scroll indicators and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * SafeAreaProvider measures an element padded with env(safe-area-inset-*), which is 0 in a desktop
 * browser. These are the insets of a small phone and of one with a notch and a home indicator.
 */
body > [style*='safe-area-inset-top'] {
  padding: 20px 0 0 !important;

  @media (min-height: 700px) {
    padding: 47px 0 34px !important;
  }
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
