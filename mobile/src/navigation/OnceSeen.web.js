import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Draws a tab once it has been in front, so that a shared link does not wait for Home underneath. */
export function OnceSeen({ children }) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen ? children : null;
}
