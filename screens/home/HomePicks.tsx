import { useNavigation } from '@react-navigation/native';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { useViewer } from '../../hooks/useViewer';
import PicksRail from './PicksRail';
import TestInvitation from './TestInvitation';

/** Renders the member's picks, or the test invitation while there is no `scentCode`. */
export default function HomePicks() {
  const navigation = useNavigation();
  const { isSignedIn } = useViewer();
  const account = useAccount();
  const openPicks = () => navigation.navigate('Tabs', { screen: 'ForYou' });
  // After sign-in, the account may already have a `scentCode`.
  const acceptInvitation = useMembersOnly(() =>
    account.data?.scentCode ? openPicks() : navigation.navigate('TasteTest'),
  );
  const invitation = <TestInvitation onAccept={acceptInvitation} />;

  if (!isSignedIn) {
    return invitation;
  }
  return (
    <QueryView compact query={account} skeleton={<Skeleton className="h-48" />}>
      {({ scentCode }) =>
        scentCode ? <PicksRail code={scentCode} onOpenAll={openPicks} /> : invitation
      }
    </QueryView>
  );
}
