/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A view capture draws each SVG as a separate image, which cannot use the page's fonts. */
text[style*='Inter_700Bold'] {
  font-family: Inter_700Bold, sans-serif !important;
}
