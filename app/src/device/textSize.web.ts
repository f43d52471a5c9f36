/** react-native-web sets text in pixels, which ignores the font size chosen in the browser. */
export const unappliedTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
