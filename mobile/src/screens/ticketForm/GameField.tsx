import type { CatalogGame } from '@prizetally/domain/game';
import { formatTypedDollars } from '@prizetally/domain/money';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ErrorCard } from '../../components/ErrorCard';
import { IconTile } from '../../components/IconTile';
import { LoadingCards } from '../../components/LoadingCards';
import { PriceTile } from '../../components/PriceTile';
import { Field } from '../../components/TextField';
import { useGameData } from '../../hooks/useGameData';
import { ListItem } from '../../listitems/ListItem';
import { GamePickerModal } from '../../modals/GamePickerModal';
import { formatGameNumber } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import type { TicketForm } from './useTicketForm';

export function GameField({
  form,
  isReadOnly,
}: {
  form: TicketForm;
  isReadOnly: boolean;
}): ReactElement {
  const { catalog, catalogGamesById, status, refreshGames } = useGameData();
  const { field, fieldState } = useController({ control: form.control, name: 'gameId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Read before any early return, because reading it is what subscribes to it.
  const error = fieldState.error?.message;
  const game = catalogGamesById.get(field.value);

  function selectGame({ id, price }: CatalogGame): void {
    if (id === field.value) return;
    field.onChange(id);
    form.setValue('cost', formatTypedDollars(price), { shouldDirty: true, shouldValidate: true });
  }

  if (!catalog && status === 'loading') return <LoadingCards cardCount={1} />;
  if (!catalog) return <ErrorCard title={translate('errors.games')} onRetry={refreshGames} />;
  return (
    <Field label={translate('ticketForm.game')} error={error}>
      <Card
        paddingHorizontal="m"
        paddingVertical="xxs"
        borderColor={error ? 'destructive' : 'border'}
      >
        <ListItem
          title={game?.name ?? translate(field.value ? 'ticket.unknownGame' : 'gamePicker.title')}
          subtitle={game && formatGameNumber(game)}
          leading={game ? <PriceTile price={game.price} /> : <IconTile icon="magnify" />}
          onPress={isReadOnly ? undefined : () => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <GamePickerModal
          games={catalog.games}
          onSelect={selectGame}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
