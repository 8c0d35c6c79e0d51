import { useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import { ignoreSecondTap } from './doubleTap';

/** A see-through layer over the whole screen, for a sheet or a dialog. */
export function Overlay({ title, onClose, children }) {
  useLayoutEffect(() => ignoreSecondTap, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
