export const splitNames = typed =>
  typed
    .split(/[,;]/)
    .map(name => name.trim())
    .filter(Boolean);
