import { HELPLINE_NUMBER } from '@prizetally/domain/helpline';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import type { ButtonVariant } from '../../theme';
import { translate } from '../translations/translate';
import { Button } from './Button';
import { Notice } from './Notice';

export function HelplineButton({
  variant = 'secondary',
}: {
  variant?: ButtonVariant;
}): ReactElement {
  const [hasCallFailed, setHasCallFailed] = useState(false);

  function callHelpline(): void {
    openURL(`tel:${HELPLINE_NUMBER}`).catch(() => setHasCallFailed(true));
  }

  return (
    <>
      <Button
        variant={variant}
        icon="phone-outline"
        label={translate('helpline.call', { number: HELPLINE_NUMBER })}
        onPress={callHelpline}
      />
      {hasCallFailed && (
        <Notice
          tone="neutral"
          message={translate('helpline.callFailed', { number: HELPLINE_NUMBER })}
        />
      )}
    </>
  );
}
