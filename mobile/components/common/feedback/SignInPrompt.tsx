import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/routes/navigation';
import { Card } from '../content/Card';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Drawing, type DrawingName } from './Drawing';

/** What a guest sees in a donor's place. Signing in comes back to the same screen. */
export function SignInPrompt({
  message,
  drawing,
}: {
  message?: string;
  drawing?: DrawingName;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3">
      {drawing && <Drawing name={drawing} />}
      <Text className="text-center">{message ?? t('signInPrompt')}</Text>
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="link"
        label={t('signUp')}
        onPress={() => navigation.navigate('SignUp')}
        className="-my-1.5"
      />
    </Card>
  );
}
