import type { IsoDate } from '@prizetally/domain/dates';
import type { Position } from '@prizetally/domain/store';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Box } from '../../components/Box';
import { Button, type ButtonProps } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useScrollReset } from '../../hooks/useScrollReset';
import { StoreLinkItem } from '../../listitems/StoreLinkItem';
import { translate } from '../../translations/translate';
import { describeClaim } from './describeMapData';
import { ROW_LIST_STYLE } from './mapLayout';
import type { MapClaim } from './mapClaims';

interface RowContext {
  asOfDate: IsoDate;
  userPosition: Position | null;
}

interface ClaimListProps extends RowContext, PropsWithChildren {
  claims: readonly MapClaim[];
  onEndReached: () => void;
  /** The list scrolls to its top whenever this changes. */
  resetKey: string;
  emptyAction: ButtonProps | null;
}

const ClaimRow = memo(function ClaimRow({
  claim,
  asOfDate,
  userPosition,
}: RowContext & { claim: MapClaim }) {
  return (
    <StoreLinkItem storeId={claim.store.id} {...describeClaim(claim, asOfDate, userPosition)} />
  );
});

/** `children` scroll with the list, above its first row. */
export function ClaimList({
  claims,
  onEndReached,
  resetKey,
  emptyAction,
  children,
  ...rowContext
}: ClaimListProps): ReactElement {
  const listRef = useScrollReset<MapClaim>(resetKey);
  return (
    <FlatList
      ref={listRef}
      testID="claim-list"
      data={claims}
      keyExtractor={(claim) => String(claim.index)}
      renderItem={({ item }) => <ClaimRow claim={item} {...rowContext} />}
      onEndReached={onEndReached}
      windowSize={5}
      contentContainerStyle={ROW_LIST_STYLE}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<Box gap="s">{children}</Box>}
      ListEmptyComponent={
        <Box gap="m" paddingVertical="m">
          <Text variant="secondary">{translate('map.list.empty')}</Text>
          {emptyAction && <Button variant="secondary" {...emptyAction} />}
        </Box>
      }
    />
  );
}
