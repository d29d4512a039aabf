import type { CatalogGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatGameNumber } from '../../translations/describeData';
import { translate } from '../../translations/translate';

interface GameContextBarProps {
  game: CatalogGame;
  onRemove: () => void;
}

/** Shows the game that a question without a game refers to. */
export function GameContextBar({ game, onRemove }: GameContextBarProps): ReactElement {
  const name = `${game.name} ${formatGameNumber(game)}`;
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      paddingLeft="l"
      paddingRight="xs"
      backgroundColor="accentBackground"
      borderColor="accentBorder"
      borderBottomWidth={1}
    >
      <Text variant="label" color="accent" flex={1} paddingVertical="xs">
        {translate('ask.aboutGame', { name })}
      </Text>
      <IconButton
        icon="close"
        color="accent"
        label={translate('ask.removeGame', { name })}
        onPress={onRemove}
      />
    </Box>
  );
}
