import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const LABEL_DURATION_MS = 1500;

/** Returns the text to show now, and the function that shows and announces one for a moment. */
export function useBriefLabel(): [string | null, (text: string) => void] {
  const [label, setLabel] = useState<{ text: string } | null>(null);
  useEffect(() => {
    if (!label) return;
    AccessibilityInfo.announceForAccessibility(label.text);
    const timer = setTimeout(() => setLabel(null), LABEL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return [label?.text ?? null, (text) => setLabel({ text })];
}
