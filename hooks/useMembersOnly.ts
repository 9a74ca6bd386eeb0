import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccount } from './useAccount';
import { useViewer } from './useViewer';

/** Whether the viewer has signed in and has no nickname left to choose. */
export function useIsMember(): boolean {
  const { isSignedIn } = useViewer();
  const account = useAccount();
  return isSignedIn && account.data?.nickname !== null;
}

/**
 * Wraps an action that needs a member. A guest is taken to Sign in first, and on their return the
 * action runs as it then stands, with the member's data. If they back out, it does not run.
 */
export function useMembersOnly<Args extends unknown[]>(action: (...args: Args) => void) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMember = useIsMember();
  const postponed = useRef<Args>(null);

  const resume = useEffectEvent(() => {
    if (postponed.current && isMember) {
      action(...postponed.current);
    }
    postponed.current = null;
  });

  useEffect(() => {
    if (isFocused) {
      resume();
    }
  }, [isFocused]);

  return (...args: Args) => {
    if (isMember) {
      action(...args);
    } else {
      postponed.current = args;
      navigation.navigate('SignIn');
    }
  };
}
