import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET_SIZE } from '../styles/theme';

function isSwipeBack(start, { pageX, pageY }) {
  const across = pageX - start.pageX;
  return start.pageX <= space.xl && across >= TARGET_SIZE && across > Math.abs(pageY - start.pageY);
}

/** Stands in for iOS's swipe back on a screen that has turned it off. Unlike iOS's, this one can be refused. */
export function SwipeBack({ navigation, options, children }) {
  const start = useRef(null);
  return (
    <View
      style={styles.fill}
      onTouchStart={({ nativeEvent: { pageX, pageY } }) => (start.current = { pageX, pageY })}
      onMoveShouldSetResponderCapture={({ nativeEvent }) =>
        options.gestureEnabled === false && isSwipeBack(start.current, nativeEvent)
      }
      onResponderRelease={() => navigation.goBack()}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
