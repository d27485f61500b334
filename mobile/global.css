@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen is hidden without losing its size, or its lists would lose their place. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Short Japanese lines break between phrases, unless one phrase is wider than the line. */
body [role='heading'],
body .text-center {
  word-break: auto-phrase;
  overflow-wrap: anywhere;
}
