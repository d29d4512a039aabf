import type { ReactElement } from 'react';
import { AppLogo } from '../components/AppLogo';
import { BrandGradient } from '../components/BrandGradient';

/** Continues the splash screen while the fonts and the stored session load. */
export function LaunchScreen(): ReactElement {
  return (
    <BrandGradient style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
      <AppLogo color="textOnFill" width={112} />
    </BrandGradient>
  );
}
