import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { CARD_SURFACE } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useThemeColors } from '../../hooks/useThemeColors';
import { translate } from '../../translations/translate';

interface LocateButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function LocateButton({ isBusy, onPress }: LocateButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      {...CARD_SURFACE}
      aria-label={translate('map.location.locate')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      width={MIN_TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name="crosshairs-gps" />}
    </Touchable>
  );
}
