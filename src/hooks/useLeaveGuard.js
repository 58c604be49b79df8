import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { holdPage } from '../services/address';

/** While `hasChanges`, holds back any way of leaving the screen until the learner has been asked. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const route = useRoute();
  const heldPage = useRef(null);

  usePreventRemove(hasChanges, ({ data }) => {
    const { routes, index } = navigation.getState();
    const screensAbove = index - routes.findIndex(({ key }) => key === route.key);
    // A reminder can open Review over the form, and a covered screen cannot ask.
    if (screensAbove > 0) navigation.pop(screensAbove);
    else setHeldAction(data.action);
  });

  // iOS can freeze when its own swipe back is refused and a dialog opens. SwipeBack takes its place.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasChanges }), [navigation, hasChanges]);

  useEffect(() => {
    if (!hasChanges) return undefined;
    heldPage.current = holdPage();
    return heldPage.current.release;
  }, [hasChanges]);

  function stay() {
    setHeldAction(null);
    heldPage.current.restoreAddress();
  }
  function leave() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }
  return { isAsking: heldAction !== null, stay, leave };
}
