import { Modal } from 'react-native';

/** A see-through layer over the whole screen, for a sheet or a dialog. */
export const Overlay = ({ title, onClose, children }) => (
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
