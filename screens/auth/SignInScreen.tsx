import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useSignIn } from '../../hooks/useAuth';
import { useViewer } from '../../hooks/useViewer';
import type { StackScreenProps } from '../../navigation/types';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import NicknameStep from './NicknameStep';

export default function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { isSignedIn } = useViewer();
  const signIn = useSignIn();
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });

  function currentStep() {
    if (isSignedIn && !signIn.isPending) {
      return <NicknameStep onDone={navigation.goBack} />;
    }
    return codeSent ? (
      <CodeStep
        email={email}
        onSubmit={signIn.mutateAsync}
        onChangeEmail={() => setProgress({ email, codeSent: false })}
      />
    ) : (
      <>
        {route.params?.signedOut && <Notice message={t('auth.signedOut')} />}
        <EmailStep email={email} onSent={to => setProgress({ email: to, codeSent: true })} />
      </>
    );
  }

  return <Screen title={t('common.signIn')}>{currentStep()}</Screen>;
}
