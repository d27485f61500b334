import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 600;

/** Covers its parent for a moment, so that the second half of a double tap cannot press a button that has just appeared. */
export function DoubleTapShield(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} className="absolute inset-0" /> : null;
}
