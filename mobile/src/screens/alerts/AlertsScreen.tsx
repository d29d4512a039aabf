import { hasFeature } from '@prizetally/domain/access';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { GameDataGate } from '../../components/GameDataGate';
import { Screen } from '../../components/Screen';
import { PAGE_CONTENT_STYLE } from '../../components/ScrollPage';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { usePushPermission } from '../../hooks/usePushPermission';
import type { StackScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { AlertRuleList } from './AlertRuleList';
import { AlertRuleModal } from './AlertRuleModal';
import { NotificationList } from './NotificationList';

type Section = 'notifications' | 'alerts';

export function AlertsScreen({ route }: StackScreenProps<'Alerts'>): ReactElement {
  const gameId = route.params?.gameId;
  const { user, access } = useAccount();
  const { status, gamesById } = useGameData();
  const { requestPermission } = usePushPermission();
  const [section, setSection] = useState<Section>(gameId ? 'alerts' : 'notifications');
  const [isFormOpen, setIsFormOpen] = useState(gameId !== undefined);
  const canCreateRule = hasFeature(access, 'alerts') && status === 'ready';
  const openForm = (): void => setIsFormOpen(true);

  function handleRuleCreated(): void {
    setIsFormOpen(false);
    setSection('alerts');
    if (user.pushEnabled) requestPermission();
  }

  return (
    <Screen
      title={translate('alerts.title')}
      subtitle={translate('alerts.subtitle')}
      footer={
        canCreateRule && (
          <Button icon="plus" label={translate('alerts.create')} onPress={openForm} />
        )
      }
    >
      <Box padding="m" paddingBottom="s">
        <SegmentedControl<Section>
          options={[
            { value: 'notifications', label: translate('notifications.title') },
            { value: 'alerts', label: translate('alerts.rules') },
          ]}
          selectedValue={section}
          onSelect={setSection}
        />
      </Box>
      <GameDataGate feature={section}>
        {section === 'notifications' ? (
          <NotificationList />
        ) : (
          <ScrollView contentContainerStyle={[PAGE_CONTENT_STYLE, { paddingTop: 0 }]}>
            <AlertRuleList onCreate={openForm} />
          </ScrollView>
        )}
      </GameDataGate>
      {isFormOpen && canCreateRule && (
        <AlertRuleModal
          initialGame={(gameId && gamesById.get(gameId)) || null}
          onCreated={handleRuleCreated}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
}
