import type { ReactElement } from 'react';
import { translate } from '../translations/translate';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends InputBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactElement {
  const { placeholder, value, onChangeText } = inputProps;
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="magnify" color="textMuted" size={22} />}
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={translate('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...inputProps}
    />
  );
}
