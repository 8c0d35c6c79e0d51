export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const drawnTextScale = textScale;
