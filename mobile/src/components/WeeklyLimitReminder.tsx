import { formatDollars } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { useWeeklySpending } from '../hooks/useWeeklySpending';
import { translate } from '../translations/translate';
import { HelplineButton } from './HelplineButton';
import { Notice } from './Notice';

/** Renders nothing until this week's spending reaches the user's limit. */
export function WeeklyLimitReminder(): ReactElement | null {
  const { weeklyLimit, isLimitReached } = useWeeklySpending();
  if (weeklyLimit === null || !isLimitReached) return null;
  return (
    <Notice
      tone="warning"
      icon="hand-heart-outline"
      message={translate('hub.week.reminder', { limit: formatDollars(weeklyLimit) })}
    >
      <HelplineButton />
    </Notice>
  );
}
