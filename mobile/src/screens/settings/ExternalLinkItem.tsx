import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { ListItem } from '../../listitems/ListItem';
import { translate } from '../../translations/translate';

interface ExternalLinkItemProps {
  title: string;
  subtitle: string;
  icon: IconName;
  url: string;
}

export function ExternalLinkItem({ icon, url, ...text }: ExternalLinkItemProps): ReactElement {
  const link = useMutation({ mutationFn: () => openURL(url) });
  return (
    <>
      <ListItem {...text} leading={<IconTile icon={icon} />} onPress={link.mutate} />
      {link.isError && (
        <Box paddingBottom="s">
          <Notice tone="error" message={translate('settings.linkFailed', { url })} />
        </Box>
      )}
    </>
  );
}
