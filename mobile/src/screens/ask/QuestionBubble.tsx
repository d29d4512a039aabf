import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import { translate } from '../../translations/translate';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <Box
      alignSelf="flex-end"
      maxWidth="82%"
      paddingHorizontal="m"
      paddingVertical="s"
      backgroundColor="accentFill"
      borderRadius="l"
      borderBottomRightRadius="s"
    >
      <Text
        variant="bodyLarge"
        color="textOnFill"
        aria-label={translate('ask.youAsked', { question: text })}
      >
        {text}
      </Text>
    </Box>
  );
}
