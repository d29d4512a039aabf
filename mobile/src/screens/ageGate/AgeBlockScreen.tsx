import type { ReactElement } from 'react';
import { BrandScreen } from '../../components/BrandScreen';
import { HelplineCard } from '../../components/HelplineCard';
import { translate } from '../../translations/translate';

export function AgeBlockScreen(): ReactElement {
  return (
    <BrandScreen
      title={translate('ageGate.blockedTitle')}
      description={translate('ageGate.blockedDescription')}
    >
      <HelplineCard
        title={translate('responsiblePlay.helplineTitle')}
        message={translate('responsiblePlay.helplineMessage')}
      />
    </BrandScreen>
  );
}
