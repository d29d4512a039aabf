import type { ReactElement } from 'react';
import { GameDataGate } from '../../components/GameDataGate';
import { HeaderButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useGameData } from '../../hooks/useGameData';
import type { TabScreenProps } from '../../navigation/routes';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { GameList } from './GameList';

export function GamesScreen({ navigation }: TabScreenProps<'Games'>): ReactElement {
  const { catalog } = useGameData();
  return (
    <Screen
      title={translate('games.title')}
      subtitle={catalog ? describeAsOfDate(catalog) : undefined}
      actions={
        <>
          <HeaderButton
            icon="chat-question-outline"
            label={translate('games.ask')}
            onPress={() => navigation.navigate('Ask')}
          />
          <HeaderButton
            icon="barcode-scan"
            label={translate('games.scan')}
            onPress={() => navigation.navigate('Scanner')}
          />
        </>
      }
    >
      <GameDataGate feature="games">
        <GameList />
      </GameDataGate>
    </Screen>
  );
}
