import { hasFeature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { GameDataGate } from '../../components/GameDataGate';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { translate } from '../../translations/translate';
import { Scanner } from './Scanner';

export function ScannerScreen(): ReactElement {
  const { access } = useAccount();
  const { status } = useGameData();
  if (hasFeature(access, 'scanner') && status === 'ready') return <Scanner />;
  return (
    <Screen title={translate('scanner.title')}>
      <GameDataGate feature="scanner" />
    </Screen>
  );
}
