import { MAX_QUESTION_LENGTH, questionSchema } from '@prizetally/domain/ask';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { CONTROL_HEIGHT } from '../../../theme';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { InputBox } from '../../components/InputBox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { translate } from '../../translations/translate';
import type { Chat } from '../../hooks/useAskChat';

const MAX_VISIBLE_LINE_COUNT = 3;

export interface ComposerHandle {
  editText: (text: string) => void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  chat: Chat;
  hasGame: boolean;
}

function getPlaceholder(isLimitReached: boolean, hasGame: boolean): string {
  if (isLimitReached) return translate('ask.placeholderAtLimit');
  return translate(hasGame ? 'ask.placeholderForGame' : 'ask.placeholder');
}

/** The input has no maxLength, which would silently cut conditions off a pasted question. */
export function Composer({ ref, chat, hasGame }: ComposerProps): ReactElement {
  const [text, setText] = useState('');
  const inputRef = useRef<TextInput>(null);
  const question = questionSchema.safeParse(text).data;
  const excessLength = [...text.trim()].length - MAX_QUESTION_LENGTH;
  const canSend = chat.canAsk && question !== undefined;

  useImperativeHandle(ref, () => ({
    editText(nextText) {
      setText(nextText);
      inputRef.current?.focus();
    },
  }));

  function submitQuestion(): void {
    if (!canSend) return;
    chat.askQuestion(question);
    setText('');
    // Most answers are taller than the space above the keyboard.
    Keyboard.dismiss();
  }

  return (
    <>
      {excessLength > 0 && (
        <Text role="alert" aria-live="polite" color="destructive">
          {translate('ask.tooLong', { count: excessLength, limit: MAX_QUESTION_LENGTH })}
        </Text>
      )}
      <Box flexDirection="row" alignItems="flex-end" gap="s">
        <Box flex={1}>
          <InputBox
            ref={inputRef}
            aria-label={translate('ask.inputLabel')}
            placeholder={getPlaceholder(chat.isLimitReached, hasGame)}
            leading={chat.isLimitReached && <Icon name="lock-clock" color="textMuted" size={20} />}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitQuestion}
            editable={!chat.isLimitReached}
            hasError={excessLength > 0}
            multiline
            // A placeholder stays on one line at a large font scale.
            numberOfLines={text === '' ? 1 : MAX_VISIBLE_LINE_COUNT}
            submitBehavior="submit"
            returnKeyType="send"
            enablesReturnKeyAutomatically
          />
        </Box>
        <Touchable
          aria-label={translate('ask.send')}
          disabled={!canSend}
          onPress={submitQuestion}
          width={CONTROL_HEIGHT}
          height={CONTROL_HEIGHT}
          alignItems="center"
          justifyContent="center"
          backgroundColor="primaryFill"
          borderRadius="m"
        >
          <Icon name="arrow-up" color="textOnPrimary" />
        </Touchable>
      </Box>
    </>
  );
}
