import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Small} from '../Text';

/** What went wrong, beside the thing that it is about, and spoken by a screen reader. */
export function Problem({text, center}: {text?: string; center?: boolean}): ReactElement | null {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return text ? (
    <Small role="alert" tone="danger" center={center}>
      {text}
    </Small>
  ) : null;
}
