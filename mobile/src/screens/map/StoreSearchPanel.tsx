import type { Position } from '@prizetally/domain/store';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Box } from '../../components/Box';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useScrollReset } from '../../hooks/useScrollReset';
import { ListItem } from '../../listitems/ListItem';
import { StoreLinkItem } from '../../listitems/StoreLinkItem';
import { joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { describeDistance } from './describeMapData';
import { ROW_LIST_STYLE } from './mapLayout';
import type { AreaEntry } from './searchIndex';
import type { SearchResult, StoreSearch } from './storeSearch';

interface StoreSearchPanelProps {
  searchStores: StoreSearch;
  userPosition: Position | null;
  onSelectArea: (area: AreaEntry) => void;
}

/** Covers the map and its list. */
export function StoreSearchPanel({
  searchStores,
  userPosition,
  onSelectArea,
}: StoreSearchPanelProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery);
  const results = useMemo(
    () => searchStores(deferredQuery, userPosition),
    [searchStores, deferredQuery, userPosition],
  );
  const listRef = useScrollReset<SearchResult>(deferredQuery);

  function renderResult(result: SearchResult): ReactElement {
    if (result.type === 'area') {
      return (
        <ListItem
          title={result.name}
          subtitle={translate('map.search.showOnMap')}
          leading={<IconTile icon="map-marker-radius-outline" tone="neutral" />}
          onPress={() => onSelectArea(result)}
        />
      );
    }
    const { store } = result;
    return (
      <StoreLinkItem
        storeId={store.id}
        title={store.name}
        subtitle={joinDetails(store.address, store.city, describeDistance(store, userPosition))}
      />
    );
  }

  return (
    <Box style={StyleSheet.absoluteFill} backgroundColor="cardBackground">
      <Box padding="m" paddingBottom="xs">
        <SearchField
          autoFocus
          placeholder={translate('map.search.placeholder')}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
      </Box>
      <FlatList
        ref={listRef}
        testID="search-results"
        data={results}
        keyExtractor={(result) => (result.type === 'area' ? result.name : result.store.id)}
        renderItem={({ item }) => renderResult(item)}
        contentContainerStyle={ROW_LIST_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text variant="secondary" textAlign="center" padding="xl">
            {translate(deferredQuery.trim() === '' ? 'map.search.hint' : 'map.search.empty')}
          </Text>
        }
      />
    </Box>
  );
}
