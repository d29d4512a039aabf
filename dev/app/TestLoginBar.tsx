import { Box } from '@prizetally/mobile/src/components/Box';
import { Chip, ChipRow } from '@prizetally/mobile/src/components/Chip';
import { Text } from '@prizetally/mobile/src/components/Text';
import { onAuthStateChanged, signInWithCustomToken, type Auth } from 'firebase/auth';
import { useEffect, useState, type ReactElement } from 'react';
import { TEST_ACCOUNTS } from '../testAccounts';

/** Offers a one-tap login for each tier while nobody is signed in. */
export function TestLoginBar({ auth }: { auth: Auth }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => onAuthStateChanged(auth, (user) => setIsVisible(user === null)), [auth]);
  if (!isVisible) return null;

  // The Auth emulator accepts unsigned JSON as a custom token.
  const signIn = (uid: string): void => void signInWithCustomToken(auth, JSON.stringify({ uid }));

  return (
    <Box testID="test-logins" paddingTop="s" paddingBottom="xl" backgroundColor="warningBackground">
      <Text variant="captionStrong" color="warningText" paddingHorizontal="m">
        Test logins
      </Text>
      <ChipRow>
        {TEST_ACCOUNTS.map(({ label, userId }) => (
          <Chip key={userId} label={label} onPress={() => signIn(userId)} />
        ))}
        <Chip label="Hide" trailingIcon="close" onPress={() => setIsVisible(false)} />
      </ChipRow>
    </Box>
  );
}
