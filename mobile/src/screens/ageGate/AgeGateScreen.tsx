import { isAdult } from '@prizetally/domain/age';
import { toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Box } from '../../components/Box';
import { BrandScreen } from '../../components/BrandScreen';
import { HelplineCard } from '../../components/HelplineCard';
import { Text } from '../../components/Text';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';
import { BirthDateForm } from './BirthDateForm';

interface AgeGateScreenProps {
  onAdult: (birthDate: IsoDate) => void;
  /** Called only after the user has confirmed the date. */
  onUnderage: () => void;
}

export function AgeGateScreen({ onAdult, onUnderage }: AgeGateScreenProps): ReactElement {
  const [unconfirmedDate, setUnconfirmedDate] = useState<IsoDate | null>(null);

  function checkAge(birthDate: IsoDate): void {
    Keyboard.dismiss();
    if (isAdult(birthDate, toIsoDate(new Date()))) onAdult(birthDate);
    else setUnconfirmedDate(birthDate);
  }

  return (
    <BrandScreen title={translate('ageGate.title')} description={translate('ageGate.description')}>
      <BirthDateForm onSubmit={checkAge} />
      <Box flexGrow={1} justifyContent="flex-end" gap="m">
        <HelplineCard
          title={translate('ageGate.responsibleTitle')}
          message={translate('ageGate.responsibleNote')}
        />
        <Text variant="caption" textAlign="center">
          {translate('brand.disclaimer')}
        </Text>
      </Box>
      {unconfirmedDate !== null && (
        <ConfirmModal
          title={translate('ageGate.confirmTitle', { date: formatDate(unconfirmedDate) })}
          message={translate('ageGate.confirmMessage')}
          confirmAction={{ label: translate('ageGate.confirm'), onPress: onUnderage }}
          cancelLabel={translate('ageGate.edit')}
          onClose={() => setUnconfirmedDate(null)}
        />
      )}
    </BrandScreen>
  );
}
