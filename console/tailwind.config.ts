import type { Config } from 'tailwindcss';
import { themePreset } from '../theme/preset';

export default { ...themePreset, content: { relative: true, files: ['./src/**/*.tsx'] } } satisfies Config;
