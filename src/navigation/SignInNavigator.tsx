import {ChooseHandleScreen} from '../components/SignIn/ChooseHandleScreen';
import {EnterCodeScreen} from '../components/SignIn/EnterCodeScreen';
import {EnterEmailScreen} from '../components/SignIn/EnterEmailScreen';
import {WelcomeScreen} from '../components/SignIn/WelcomeScreen';
import {useAuth} from '../hooks/useAuth';
import {renderScreens, Stack, STACK_OPTIONS} from './stack';

export function SignInNavigator() {
  const {status} = useAuth();
  const screens =
    status === 'needsHandle'
      ? {ChooseHandle: ChooseHandleScreen}
      : {
          Welcome: WelcomeScreen,
          EnterEmail: EnterEmailScreen,
          EnterCode: EnterCodeScreen,
        };

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {renderScreens(screens)}
    </Stack.Navigator>
  );
}
