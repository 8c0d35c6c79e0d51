import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useScreenReader() {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => subscription.remove();
  }, []);
  return enabled;
}

/**
 * Has the screen reader say `text`, if there is any, when it appears and whenever it changes. It
 * waits its turn, unless it `interrupts`, as a score should that replaces the last one. Give what
 * shows the text the role "alert" or "status" too, which is what a browser goes by.
 */
export function useAnnouncement(text, { interrupts = false } = {}) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: !interrupts });
  }, [text, interrupts]);
}

/** A phone's screen reader goes by the device's language. */
export function markLanguage() {}
