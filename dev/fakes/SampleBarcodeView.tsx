import type { BarcodeRead } from '@prizetally/domain/barcode';
import type { Game } from '@prizetally/domain/game';
import { Box } from '@prizetally/mobile/src/components/Box';
import { Chip, ChipRow } from '@prizetally/mobile/src/components/Chip';
import { useGameData } from '@prizetally/mobile/src/hooks/useGameData';
import type { BarcodeViewProps, CameraPermission } from '@prizetally/mobile/src/services/camera';
import type { ReactElement } from 'react';

/** The pack, ticket and validation digits that follow the game number. */
const BARCODE_SUFFIX = '00123450075550001111';
const BAR_WIDTHS = [...'1111213112311121321113121131221311213112113212311211311'].map(Number);

const GAME_PREDICATES: Record<string, (game: Game) => boolean> = {
  'Sample ticket': (game) => game.status === 'active' && game.price === 5,
  'Closing game': (game) => game.status === 'closing' && game.topPrizesRemaining === 0,
  'Closed game': (game) => game.status === 'closed',
};

const FAILING_READS: Record<string, BarcodeRead> = {
  'Unknown game': { format: 'linear', text: `9999${BARCODE_SUFFIX}` },
  'Retail UPC': { format: 'retail', text: '265800000005' },
  'Short read': { format: 'linear', text: '26' },
};

function buildSampleReads(games: Game[]): [label: string, read: BarcodeRead][] {
  const ticketReads = Object.entries(GAME_PREDICATES).flatMap(
    ([label, matchesGame]): [string, BarcodeRead][] => {
      const game = games.find(matchesGame);
      return game ? [[label, { format: 'linear', text: game.id + BARCODE_SUFFIX }]] : [];
    },
  );
  return [...ticketReads, ...Object.entries(FAILING_READS)];
}

function DrawnBarcode(): ReactElement {
  return (
    <Box
      flexDirection="row"
      flex={1}
      maxHeight={88}
      marginHorizontal="xxl"
      paddingHorizontal="m"
      paddingVertical="xs"
      backgroundColor="textOnFill"
      borderRadius="s"
    >
      {BAR_WIDTHS.map((width, index) => (
        <Box
          key={index}
          flex={width}
          backgroundColor={index % 2 === 0 ? 'headerStart' : 'transparent'}
        />
      ))}
    </Box>
  );
}

interface SampleBarcodeViewProps extends BarcodeViewProps {
  /** Takes effect when the scanner next reads the permission. */
  onSetPermission: (permission: CameraPermission) => void;
}

/** Replaces the camera's picture with a drawn barcode and a chip for each event of a camera. */
export function SampleBarcodeView({
  onRead,
  onError,
  onSetPermission,
}: SampleBarcodeViewProps): ReactElement {
  const games = [...useGameData().gamesById.values()];
  return (
    <Box position="absolute" top={0} right={0} bottom={0} left={0}>
      {/* The padding centers the barcode in the scanner's frame. */}
      <Box flex={1} justifyContent="center" style={{ padding: 24, paddingBottom: 102 }}>
        <DrawnBarcode />
      </Box>
      <Box position="absolute" bottom={13} right={0} left={0}>
        <ChipRow>
          {buildSampleReads(games).map(([label, read]) => (
            <Chip key={label} label={label} onPress={() => onRead(read)} />
          ))}
          <Chip label="Camera error" onPress={onError} />
          <Chip label="Reset permission" onPress={() => onSetPermission('undetermined')} />
          <Chip label="Deny permission" onPress={() => onSetPermission('denied')} />
        </ChipRow>
      </Box>
    </Box>
  );
}
