export const initialsOf = name =>
  name
    .split(/[\s/.-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(([first]) => first.toUpperCase())
    .join('');
