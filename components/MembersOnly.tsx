import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMember } from '../hooks/useMembersOnly';
import { useViewer } from '../hooks/useViewer';
import EmptyState, { type EmptyStateProps } from './EmptyState';

/** Shows its children to a member, and to anyone else an invitation to become one. */
export default function MembersOnly({
  children,
  ...invitation
}: PropsWithChildren<Omit<EmptyStateProps, 'action'>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useViewer();
  const onPress = () => navigation.navigate('SignIn');

  if (useIsMember()) {
    return children;
  }
  return isSignedIn ? (
    <EmptyState
      icon={invitation.icon}
      title={t('auth.nickname.missing')}
      action={{ label: t('auth.nickname.title'), onPress }}
    />
  ) : (
    <EmptyState {...invitation} action={{ label: t('common.signIn'), onPress }} />
  );
}
