import type { TextSpan } from '@prizetally/domain/ask';
import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { FONT_FAMILIES } from '../../../theme';
import { Text } from '../../components/Text';

const BOLD_STYLE = { fontFamily: FONT_FAMILIES.bold };

/** A bold span is an unthemed Text, so that it inherits the size of the enclosing variant. */
export function SpanText({
  spans,
  ...textProps
}: ComponentProps<typeof Text> & { spans: readonly TextSpan[] }): ReactElement {
  return (
    <Text {...textProps}>
      {spans.map(({ text, isBold }, index) =>
        isBold ? (
          <NativeText key={index} style={BOLD_STYLE}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
