import type { BarcodeRejection } from '@prizetally/domain/barcode';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { BarcodeViewProps } from '../../services/camera';
import { translate } from '../../translations/translate';

/** Leaves room to aim at the next ticket above a tall result. */
const MIN_VIEWFINDER_HEIGHT = 150;
const MAX_FRAME_HEIGHT = 120;
/** Fits a two-line notice, so that the frame does not move when one appears. */
const MIN_MESSAGE_HEIGHT = 58;

interface ViewfinderProps extends BarcodeViewProps {
  isActive: boolean;
  rejection: BarcodeRejection | null;
}

export function Viewfinder({ isActive, rejection, ...viewProps }: ViewfinderProps): ReactElement {
  const { BarcodeView } = useServices().camera;
  return (
    <Box
      flexGrow={1}
      flexBasis={MIN_VIEWFINDER_HEIGHT}
      backgroundColor="cameraBackground"
      overflow="hidden"
    >
      {isActive && <BarcodeView {...viewProps} />}
      <Box
        flex={1}
        justifyContent="center"
        gap="s"
        padding="m"
        paddingBottom="xl"
        style={{ pointerEvents: 'none' }}
      >
        <Box
          flex={1}
          maxHeight={MAX_FRAME_HEIGHT}
          marginHorizontal="xl"
          borderColor="cameraFrame"
          borderWidth={3}
          borderRadius="l"
        />
        <Box minHeight={MIN_MESSAGE_HEIGHT}>
          {rejection ? (
            <Notice tone="warning" message={translate(`scanner.rejections.${rejection}`)} />
          ) : (
            <Box
              alignSelf="center"
              paddingHorizontal="m"
              paddingVertical="xs"
              backgroundColor="backdrop"
              borderRadius="l"
            >
              <Text color="textOnFill" textAlign="center">
                {translate('scanner.aim')}
              </Text>
            </Box>
          )}
        </Box>
      </Box>
    </Box>
  );
}
