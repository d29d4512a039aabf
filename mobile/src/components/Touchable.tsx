import { createBox } from '@shopify/restyle';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { MIN_TOUCH_SIZE, type Theme } from '../../theme';

const DIMMED_OPACITY = 0.55;

const PressableBox = createBox<Theme, PressableProps>(Pressable);

export type TouchableProps = ComponentProps<typeof PressableBox>;

/** A Box that takes taps, with the minimum touch height. It dims while pressed or disabled. */
export function Touchable(props: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <PressableBox
      role="button"
      minHeight={MIN_TOUCH_SIZE}
      opacity={isPressed || props.disabled ? DIMMED_OPACITY : 1}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
