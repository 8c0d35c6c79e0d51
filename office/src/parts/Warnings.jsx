/** Sentences about what looks wrong but stops nothing. */
export const Warnings = ({ lines }) =>
  lines.length > 0 && <small className="warning lines">{lines.join('\n')}</small>;
