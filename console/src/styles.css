@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-sm leading-relaxed text-body antialiased;
    font-family: 'Noto Sans JP', 'Noto Sans CJK JP', 'Hiragino Sans', 'Yu Gothic UI', system-ui, sans-serif;
  }
  :root {
    accent-color: theme('colors.accent');
    /* Keeps a focused field clear of pinned buttons. */
    scroll-padding-bottom: 6rem;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent;
  }
  ::placeholder {
    color: theme('colors.muted') !important;
  }
  dialog::backdrop {
    @apply bg-scrim;
  }
}

@layer components {
  .link {
    @apply font-bold text-accent underline-offset-4 hover:underline;
  }
  .control {
    @apply min-h-11 w-full rounded-pill border border-transparent bg-field px-4 py-2 outline-offset-0 disabled:text-muted aria-[invalid=true]:border-bad;
  }
  select.control {
    @apply appearance-none pr-10;
  }
}
