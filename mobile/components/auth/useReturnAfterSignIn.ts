import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '@/routes/navigation';
import { useSignedIn } from '@/store/session';

const SIGN_IN_ROUTES = ['SignIn', 'SignUp', 'ForgotPassword'];

/** Once signed in, closes the sign-in screens, and so returns to the one that led to them. */
export function useReturnAfterSignIn(): void {
  const navigation = useAppNavigation();
  const due = [useSignedIn(), useIsFocused()].every(Boolean);
  useEffect(() => {
    if (!due) return;
    const { routes } = navigation.getState();
    const count = routes.length - 1 - routes.findLastIndex(({ name }) => !SIGN_IN_ROUTES.includes(name));
    if (count > 0) navigation.dispatch(StackActions.pop(count));
  }, [due, navigation]);
}
