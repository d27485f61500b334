export const browserTextScale: number = 1;
