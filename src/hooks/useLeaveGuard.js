import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** While `hasChanges`, holds back any way of leaving the screen until the learner has been asked. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const route = useRoute();

  usePreventRemove(hasChanges, ({ data }) => {
    const { routes, index } = navigation.getState();
    const screensAbove = index - routes.findIndex(({ key }) => key === route.key);
    // A reminder can open Review over the form, and a covered screen cannot ask.
    if (screensAbove > 0) navigation.pop(screensAbove);
    else setHeldAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    const askFirst = (event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [hasChanges]);

  const stay = () => setHeldAction(null);
  function leave() {
    stay();
    navigation.dispatch(heldAction);
  }
  return { isAsking: heldAction !== null, stay, leave };
}
