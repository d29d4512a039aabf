import { findTicketByBarcode } from '@prizetally/domain/barcode';
import type { ReactElement } from 'react';
import { DataBanners } from '../../components/DataBanners';
import { GameNotices } from '../../components/GameNotices';
import { GameStatTiles } from '../../components/GameStatTiles';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { WeeklyLimitReminder } from '../../components/WeeklyLimitReminder';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { GameListItem } from '../../listitems/GameListItem';
import { ListItem } from '../../listitems/ListItem';
import { translate } from '../../translations/translate';
import type { Scan } from './scanState';

function LoggedNotices({ scan }: { scan: Scan }): ReactElement | null {
  const { tickets } = usePlayerData();
  const isNewlyLogged = tickets.some(
    ({ barcode, createdAt }) => barcode === scan.barcode && createdAt >= scan.scannedAt,
  );
  if (isNewlyLogged) {
    return (
      <>
        <Notice tone="success" message={translate('scanner.logged')} />
        <WeeklyLimitReminder />
      </>
    );
  }
  if (!findTicketByBarcode(tickets, scan.barcode)) return null;
  return <Notice tone="info" message={translate('scanner.alreadyLogged')} />;
}

function ScannedGame({ scan }: { scan: Scan }): ReactElement {
  const { gamesById, scoresByGameId } = useGameData();
  const game = gamesById.get(scan.gameId);
  if (!game) {
    return (
      <ListItem
        leading={<IconTile icon="help" tone="warning" />}
        title={translate('game.notFound')}
        subtitle={translate('scanner.notFoundHint', { gameId: scan.gameId })}
      />
    );
  }
  return (
    <>
      <LoggedNotices scan={scan} />
      <GameListItem game={game} score={scoresByGameId[game.id]?.total} />
      <GameNotices game={game} />
      <GameStatTiles game={game} statNames={['profitOdds', 'returnPerDollar', 'percentSold']} />
    </>
  );
}

export function ScanResult({ scan }: { scan: Scan | null }): ReactElement {
  return (
    <>
      {scan && <ScannedGame scan={scan} />}
      <DataBanners />
      <Text variant="caption">{translate('scanner.caveat')}</Text>
    </>
  );
}
