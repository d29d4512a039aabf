import { isGameOnSale, type Game } from '@prizetally/domain/game';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Field } from '../../components/TextField';
import { useGameData } from '../../hooks/useGameData';
import { GameLinkItem } from '../../listitems/GameLinkItem';
import { GamePickerModal } from '../../modals/GamePickerModal';
import { translate } from '../../translations/translate';

interface AlertGameFieldProps {
  /** Null selects any game. */
  game: Game | null;
  onChange: (game: Game | null) => void;
  error?: string;
}

export function AlertGameField({ game, onChange, error }: AlertGameFieldProps): ReactElement {
  const { gamesById, scoresByGameId } = useGameData();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const score = game ? scoresByGameId[game.id] : undefined;

  return (
    <Field label={translate('alertForm.game')} error={error}>
      <SegmentedControl
        options={[
          { value: 'any', label: translate('alerts.anyGame') },
          { value: 'one', label: translate('alertForm.oneGame') },
        ]}
        selectedValue={game ? 'one' : 'any'}
        onSelect={(scope) => (scope === 'one' ? setIsPickerOpen(true) : onChange(null))}
      />
      {game && (
        <GameLinkItem
          game={game}
          detail={score && translate('alertForm.currentScore', { score: score.total })}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <GamePickerModal
          games={[...gamesById.values()].filter(isGameOnSale)}
          onSelect={({ id }) => onChange(gamesById.get(id) ?? null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
