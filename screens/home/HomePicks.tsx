import { useNavigation } from '@react-navigation/native';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { useViewer } from '../../hooks/useViewer';
import PicksRail from './PicksRail';
import TestInvitation from './TestInvitation';

/** A member's picks or, until there are any, the way to them. */
export default function HomePicks() {
  const navigation = useNavigation();
  const { isSignedIn } = useViewer();
  const account = useAccount();
  const openPicks = () => navigation.navigate('Tabs', { screen: 'ForYou' });
  // A guest may turn out to be a member who has taken the test already.
  const start = useMembersOnly(() =>
    account.data?.scentCode ? openPicks() : navigation.navigate('TasteTest'),
  );
  const invitation = <TestInvitation onAccept={start} />;

  if (!isSignedIn) {
    return invitation;
  }
  return (
    <QueryView query={account} skeleton={<Skeleton className="h-48" />}>
      {({ scentCode }) =>
        scentCode ? <PicksRail code={scentCode} onOpenAll={openPicks} /> : invitation
      }
    </QueryView>
  );
}
