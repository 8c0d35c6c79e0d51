const LONGEST_ENDING = 4;

/** Where to break words in two: after a pair's stroke or a comma, or else where the halves are most even. */
function breakOf(words) {
  const pause = words.findIndex(word => /[/,]$/.test(word));
  if (pause >= 0) return pause + 1;
  const longer = words.map((_, at) =>
    Math.max(words.slice(0, at).join(' ').length, words.slice(at).join(' ').length),
  );
  return longer.lastIndexOf(Math.min(...longer));
}

/**
 * A name as one line or, if it has more `letters` than fit, two. Each is `{body, ending}`, where
 * the ending is a short last word, such as the "B" or "II" that tells two names apart.
 */
export function nameLines(name, letters) {
  const words = name.split(/\s+/);
  const at = name.length > letters ? breakOf(words) : 0;
  return [words.slice(0, at), words.slice(at)]
    .filter(line => line.length)
    .map(line => {
      const last = line.length - (line[line.length - 1] === '/' ? 2 : 1);
      const from = last > 0 && line[last].length <= LONGEST_ENDING ? last : line.length;
      return { body: line.slice(0, from).join(' '), ending: line.slice(from).join(' ') };
    });
}
