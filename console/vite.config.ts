import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': `${import.meta.dirname}/src` } },
  css: {
    postcss: { plugins: [tailwind(`${import.meta.dirname}/tailwind.config.ts`)] },
  },
  // The content security policy allows no data: address.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
});
