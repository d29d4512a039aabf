import type { ReactElement } from 'react';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { HelplineCard } from '../../components/HelplineCard';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { translate } from '../../translations/translate';
import { WeeklyLimitCard } from './WeeklyLimitCard';

const WARNING_SIGNS = ['overspending', 'chasing', 'borrowing', 'hiding'] as const;

export function ResponsiblePlayScreen(): ReactElement {
  return (
    <Screen
      title={translate('responsiblePlay.title')}
      subtitle={translate('responsiblePlay.subtitle')}
    >
      <ScrollPage>
        <WeeklyLimitCard />
        <HelplineCard
          title={translate('responsiblePlay.helplineTitle')}
          message={translate('responsiblePlay.helplineMessage')}
        />
        <Card title={translate('responsiblePlay.signsTitle')}>
          <BulletList
            icon="circle-small"
            iconColor="textMuted"
            items={WARNING_SIGNS.map((sign) => translate(`responsiblePlay.signs.${sign}`))}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
