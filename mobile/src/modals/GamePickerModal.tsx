import { isGameOnSale, isOpenGame, type CatalogGame } from '@prizetally/domain/game';
import { searchGames } from '@prizetally/domain/gameSearch';
import { useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { Box } from '../components/Box';
import { Divider } from '../components/Divider';
import { SearchField } from '../components/SearchField';
import { Text } from '../components/Text';
import { GameLinkItem } from '../listitems/GameLinkItem';
import { translate } from '../translations/translate';
import { SheetModal } from './SheetModal';

interface GamePickerModalProps {
  games: readonly CatalogGame[];
  onSelect: (game: CatalogGame) => void;
  onClose: () => void;
}

function compareOnSaleThenName(first: CatalogGame, second: CatalogGame): number {
  return (
    Number(isGameOnSale(second)) - Number(isGameOnSale(first)) ||
    first.name.localeCompare(second.name)
  );
}

/** A searchable list of `games` that closes on selection. */
export function GamePickerModal({ games, onSelect, onClose }: GamePickerModalProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const { height } = useWindowDimensions();

  function selectAndClose(game: CatalogGame): void {
    onSelect(game);
    onClose();
  }

  return (
    <SheetModal title={translate('gamePicker.title')} onClose={onClose} hasOwnScrolling>
      {/* The fixed height keeps the search field in place as the list gets shorter. */}
      <Box height={height} flexShrink={1} gap="s" paddingHorizontal="l">
        <SearchField
          placeholder={translate('games.searchPlaceholder')}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
        <FlatList
          data={searchGames(games, searchQuery).sort(compareOnSaleThenName)}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text variant="secondary" textAlign="center" padding="xl">
              {translate('gamePicker.empty')}
            </Text>
          }
          renderItem={({ item: game }) => (
            <GameLinkItem
              game={game}
              detail={isOpenGame(game) ? undefined : translate('game.badges.closed')}
              isMuted={!isGameOnSale(game)}
              onPress={() => selectAndClose(game)}
            />
          )}
        />
      </Box>
    </SheetModal>
  );
}
