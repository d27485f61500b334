@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen is hidden without losing its size, or its lists would lose their place. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
