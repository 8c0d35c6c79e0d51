const NARROW = { display: 'block', maxWidth: '12rem' };

/** A small line under a table cell's value. */
export const Remark = ({ children }) => (
  <small className="quiet" style={NARROW}>
    {children}
  </small>
);
