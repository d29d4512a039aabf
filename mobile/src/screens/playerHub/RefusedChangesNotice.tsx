import type { CatalogGame } from '@prizetally/domain/game';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { QueueEntry } from '../../data/player/changeQueue';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';

function describeRefusal(
  { change, refusalCode }: QueueEntry,
  catalogGamesById: ReadonlyMap<string, CatalogGame>,
): string {
  const { gameId } = 'ticket' in change ? change.ticket : change;
  const name = catalogGamesById.get(gameId)?.name ?? translate('ticket.unknownGame');
  const reasonKey =
    refusalCode === 'permission-denied' ? 'sync.reasons.denied' : 'sync.reasons.error';
  return translate(`sync.changes.${change.type}`, {
    game: `${name} #${gameId}`,
    reason: translate(reasonKey, { code: String(refusalCode) }),
  });
}

export function RefusedChangesNotice({
  entries,
}: {
  entries: readonly QueueEntry[];
}): ReactElement {
  const { store, showSaveFailure } = usePlayerData();
  const { catalogGamesById } = useGameData();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const descriptions = new Set(entries.map((entry) => describeRefusal(entry, catalogGamesById)));

  function discardChanges(): void {
    setIsConfirmOpen(false);
    store.discardRefusedChanges().catch(showSaveFailure);
  }

  return (
    <Notice tone="error" message={translate('sync.refused', { count: entries.length })}>
      {[...descriptions].map((description) => (
        <Text key={description} variant="caption" color="errorText">
          {description}
        </Text>
      ))}
      <Box flexDirection="row" gap="s" paddingBottom="xs">
        <Button
          flex={1}
          variant="secondary"
          label={translate('sync.discard.open')}
          onPress={() => setIsConfirmOpen(true)}
        />
        <Button
          flex={1}
          label={translate('common.retry')}
          onPress={() => store.retryRefusedChanges().catch(showSaveFailure)}
        />
      </Box>
      {isConfirmOpen && (
        <ConfirmModal
          title={translate('sync.discard.title')}
          message={translate('sync.discard.message')}
          confirmAction={{
            variant: 'destructive',
            label: translate('sync.discard.confirm'),
            onPress: discardChanges,
          }}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </Notice>
  );
}
