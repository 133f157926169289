/* Without Tailwind's base layer, whose rules match every element and slow each restyle. */
@tailwind utilities;

#root {
  background: #1c1c20;
  color-scheme: dark;
  user-select: none;
}

/*
 * A covered tab, the only element with this inline z-index, would inherit pointer-events: none.
 * Changing that property makes a browser repaint the whole tab, which a phone does not.
 */
[style*='z-index: -1'] > [aria-hidden] {
  pointer-events: auto;
}

/* A phone has overlay scroll indicators and no focus outline on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline text field grows with its text. */
textarea {
  field-sizing: content;
}

input::selection,
textarea::selection {
  background: #8a8a8a66;
}
