import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../components/Text';

interface FieldHintProps {
  text: string;
  isError: boolean;
  isCentered?: boolean;
}

/** The line below a text field. Screen readers announce it when it is an error. */
export function FieldHint({ text, isError, isCentered }: FieldHintProps): ReactNode {
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);
  return (
    <Text
      variant={isError ? 'label' : 'detail'}
      color={isError ? 'danger' : 'textSecondary'}
      isCentered={isCentered}
    >
      {text}
    </Text>
  );
}
