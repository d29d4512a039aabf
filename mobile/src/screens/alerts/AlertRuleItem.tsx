import { getIneligibilityReason, type AlertRule } from '@prizetally/domain/alertRule';
import type { Game } from '@prizetally/domain/game';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useDeleteAlertRule, useSetAlertRuleActive } from '../../hooks/useAlertRules';
import { useGameData } from '../../hooks/useGameData';
import { SwitchItem } from '../../listitems/SwitchItem';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { formatGameNumber, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';

function describeRuleGame(
  { type, gameId }: AlertRule,
  gamesById: ReadonlyMap<string, Game>,
): string {
  if (gameId === null) return translate('alerts.anyGame');
  const game = gamesById.get(gameId);
  const reason = game && getIneligibilityReason(type, game);
  return joinDetails(
    game?.name,
    formatGameNumber({ gameNumber: Number(gameId) }),
    reason && translate(`alerts.ineligible.${reason}`),
  );
}

interface DeleteRuleModalProps {
  ruleId: string;
  description: string;
  onClose: () => void;
}

function DeleteRuleModal({ ruleId, description, onClose }: DeleteRuleModalProps): ReactElement {
  const deletion = useDeleteAlertRule(ruleId);
  return (
    <ConfirmModal
      title={translate('alerts.deleteTitle')}
      message={description}
      confirmAction={{
        label: translate('alerts.delete'),
        variant: 'destructive',
        isBusy: deletion.isPending,
        onPress: deletion.mutate,
      }}
      onClose={onClose}
    >
      {deletion.isError && <Notice tone="error" message={translate('alerts.deleteFailed')} />}
    </ConfirmModal>
  );
}

export function AlertRuleItem({ rule }: { rule: AlertRule }): ReactElement {
  const activation = useSetAlertRuleActive(rule.id);
  const [isDeleteModalOpen, setIsDeleteModalOpen] = useState(false);
  const title = translate(`alerts.types.${rule.type}`, { threshold: String(rule.threshold) });
  const subtitle = describeRuleGame(rule, useGameData().gamesById);
  const description = joinDetails(title, subtitle);

  return (
    <Box paddingLeft="m">
      <Box flexDirection="row" alignItems="center" gap="xs" paddingRight="xxs">
        <Box flex={1}>
          <SwitchItem
            title={title}
            subtitle={subtitle}
            isOn={activation.isPending ? activation.variables : rule.active}
            onChange={activation.mutate}
          />
        </Box>
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={translate('alerts.deleteLabel', { description })}
          onPress={() => setIsDeleteModalOpen(true)}
        />
      </Box>
      {activation.isError && (
        <Box paddingRight="m" paddingBottom="m">
          <Notice tone="error" message={translate('alerts.saveFailed')} />
        </Box>
      )}
      {isDeleteModalOpen && (
        <DeleteRuleModal
          ruleId={rule.id}
          description={description}
          onClose={() => setIsDeleteModalOpen(false)}
        />
      )}
    </Box>
  );
}
