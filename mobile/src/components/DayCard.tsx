import type { IsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from './Box';
import { Card } from './Card';
import { DividedList } from './Divider';
import { Text } from './Text';

interface DayCardProps extends PropsWithChildren {
  date: IsoDate;
  /** Stands opposite the date. Defaults to the weekday. */
  caption?: string;
  testID?: string;
}

/** A card headed by a date, with a Divider between its children. */
export function DayCard({
  date,
  caption = format(parseISO(date), 'EEEE'),
  testID,
  children,
}: DayCardProps): ReactElement {
  return (
    <Card testID={testID} padding="none" overflow="hidden">
      <DividedList>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="baseline"
          justifyContent="space-between"
          columnGap="m"
          paddingHorizontal="m"
          paddingVertical="s"
          backgroundColor="subtleBackground"
        >
          <Text role="heading" variant="heading">
            {formatDate(date)}
          </Text>
          <Text variant="captionStrong">{caption}</Text>
        </Box>
        {children}
      </DividedList>
    </Card>
  );
}
