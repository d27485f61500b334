import type { Config } from 'tailwindcss';
import { colors, radii, shadows } from './tokens';

const borderRadius = Object.fromEntries(Object.entries(radii).map(([name, size]) => [name, `${size}px`]));

/** Replaces Tailwind's own palette, radii and shadows, so that only named tokens exist. */
export const themePreset: Partial<Config> = { theme: { colors, borderRadius, boxShadow: shadows } };
