import type { PropsWithChildren, ReactElement } from 'react';
import { TONES, type Tone } from '../../theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  message: string;
  icon?: IconName;
}

/** An inline message. Children, such as a button, go below it. */
export function Notice({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { background, border, text } = TONES[tone];
  return (
    <Box
      gap="s"
      paddingHorizontal="m"
      paddingVertical="s"
      backgroundColor={background}
      borderColor={border}
      borderWidth={1}
      borderRadius="m"
    >
      <Box flexDirection="row" gap="s">
        <Icon name={icon} color={text} size={20} />
        <Text role="alert" aria-live="polite" color={text} flex={1}>
          {message}
        </Text>
      </Box>
      {children}
    </Box>
  );
}
