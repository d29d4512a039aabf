import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { translate } from '../../translations/translate';
import { RANKING_COLUMNS, type RankingColumn } from './rankGames';

interface RankingHeaderProps {
  sortColumn: RankingColumn;
  onSort: (column: RankingColumn) => void;
}

/** The table's column titles. A tap on one sorts by it. */
export function RankingHeader({ sortColumn, onSort }: RankingHeaderProps): ReactElement {
  return (
    <Box
      flexDirection="row"
      justifyContent="space-between"
      gap="s"
      paddingHorizontal="m"
      backgroundColor="subtleBackground"
      borderColor="border"
      borderWidth={1}
      borderBottomWidth={0}
      borderTopLeftRadius="m"
      borderTopRightRadius="m"
    >
      {RANKING_COLUMNS.map((column) => {
        const isSorted = column === sortColumn;
        const color = isSorted ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={column}
            aria-label={translate(`rankings.sortBy.${column}`)}
            aria-selected={isSorted}
            onPress={() => onSort(column)}
            flexShrink={1}
            flexDirection="row"
            alignItems="center"
            gap="xxs"
          >
            <Text variant="captionStrong" color={color} flexShrink={1}>
              {translate(`rankings.columns.${column}`)}
            </Text>
            <Icon
              name={isSorted ? 'arrow-down' : 'unfold-more-horizontal'}
              color={color}
              size={16}
            />
          </Touchable>
        );
      })}
    </Box>
  );
}
