const USUAL_SIZE = 16;

/** React Native's `fontScale` is always 1 in a browser, where the setting changes the root's font size. */
export const browserTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;
