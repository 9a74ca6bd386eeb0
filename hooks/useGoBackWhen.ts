import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes an editor once its save is done. Waiting for that render lets its discard guard lift. */
export function useGoBackWhen(saved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);
}
