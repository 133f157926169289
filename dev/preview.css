/* Without Tailwind's base layer, whose rules match every element and slow each restyle. */
@tailwind utilities;

#root {
  background: #1c1c20;
  color-scheme: dark;
  user-select: none;
}

/*
 * A phone switches tabs without redrawing their views. A browser repaints both tabs unless each has
 * a compositor layer and keeps its inherited pointer-events. Only tabs have these inline z-indices.
 */
[style*='z-index: 0'],
[style*='z-index: -1'] {
  contain: strict;
  will-change: transform;
}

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
