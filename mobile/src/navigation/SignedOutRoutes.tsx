import type { CodeRequest } from '@prizetally/domain/signIn';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAcceptedBirthDate } from '../hooks/useSignIn';
import { QueryProvider } from '../providers/QueryProvider';
import { AgeGateScreen } from '../screens/ageGate/AgeGateScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

interface SignedOutRoutesProps {
  onUnderage: () => void;
}

const Stack = createNativeStackNavigator<{
  AgeGate: undefined;
  SignIn: undefined;
  SignInCode: CodeRequest;
}>();

function SignedOutStack({ onUnderage }: SignedOutRoutesProps): ReactElement {
  const { value: birthDate, setValue: setBirthDate } = useAcceptedBirthDate();
  if (birthDate === undefined) return <LaunchScreen />;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {birthDate === null ? (
        <Stack.Screen name="AgeGate" options={{ animationTypeForReplace: 'pop' }}>
          {() => <AgeGateScreen onAdult={setBirthDate} onUnderage={onUnderage} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn">
            {({ navigation }) => (
              <SignInScreen
                birthDate={birthDate}
                onCodeSent={(request) => navigation.navigate('SignInCode', request)}
                onBack={() => setBirthDate(null)}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="SignInCode">
            {({ navigation, route }) => (
              <SignInCodeScreen request={route.params} onBack={navigation.goBack} />
            )}
          </Stack.Screen>
        </>
      )}
    </Stack.Navigator>
  );
}

/** Has its own query cache, so that a sign-in discards the birth date and the e-mail address. */
export function SignedOutRoutes(props: SignedOutRoutesProps): ReactElement {
  return (
    <QueryProvider>
      <ThemedNavigationContainer>
        <SignedOutStack {...props} />
      </ThemedNavigationContainer>
    </QueryProvider>
  );
}
