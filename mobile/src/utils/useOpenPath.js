import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { LINK_ROOT } from '../services/addresses';

export const rootedPath = path => (LINK_ROOT ? `/${LINK_ROOT}${path}` : path);

/** Gives a function that opens the screen at a path, such as a notification's "/receipts/12". */
export function useOpenPath() {
  const linkTo = useLinkTo();
  return useCallback(path => linkTo(rootedPath(path)), [linkTo]);
}
