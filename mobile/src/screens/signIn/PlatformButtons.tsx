import type { IsoDate } from '@prizetally/domain/dates';
import type { ReactElement } from 'react';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { Box } from '../../components/Box';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ProgressMessage } from '../../components/ProgressMessage';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { usePlatformSignIn } from '../../hooks/useSignIn';
import { translate } from '../../translations/translate';
import { ProviderButton } from './ProviderButton';

function AlternativeDivider(): ReactElement {
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <Box flex={1}>
        <Divider />
      </Box>
      <Text variant="caption">{translate('signIn.or')}</Text>
      <Box flex={1}>
        <Divider />
      </Box>
    </Box>
  );
}

export function PlatformButtons({ birthDate }: { birthDate: IsoDate }): ReactElement {
  const { AppleButton } = useServices().platformSignIn;
  const signIn = usePlatformSignIn(birthDate);
  const failureKey = signIn.isProviderUnlinked ? 'signIn.useCode' : 'signIn.failed';
  return (
    <>
      <AlternativeDivider />
      <AccountErrorNotice error={signIn.error} fallbackMessage={translate(failureKey)} />
      {signIn.isPending ? (
        <ProgressMessage message={translate('signIn.inProgress')} />
      ) : (
        <Box gap="s">
          {AppleButton && <AppleButton onPress={() => signIn.mutate('apple.com')} />}
          <ProviderButton
            logo={<Icon name="google" size={20} />}
            label={translate('signIn.google')}
            onPress={() => signIn.mutate('google.com')}
          />
        </Box>
      )}
    </>
  );
}
