import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A button surface whose pressed feedback is clipped to its border radius. */
export function Touchable({ children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role="button" {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
