import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & { children: string };

/** Text that a screen reader speaks as soon as it appears. */
export function Announced({ children, ...props }: Props) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(children),
    [children],
  );
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
