import type { Config } from 'tailwindcss';
import { colors, radii } from './tokens';

const borderRadius = Object.fromEntries(Object.entries(radii).map(([name, size]) => [name, `${size}px`]));

/** Replaces Tailwind's own palette and radii, so that only named tokens exist. */
export const themePreset: Partial<Config> = { theme: { colors, borderRadius } };
