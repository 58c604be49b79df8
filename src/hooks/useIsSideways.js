import { useWindowDimensions } from 'react-native';

const ROOM_FOR_TWO_COLUMNS = 560;

/** Whether the device lies on its side, so that things go beside each other. */
export function useIsSideways() {
  const { width, height } = useWindowDimensions();
  return width > height && width >= ROOM_FOR_TWO_COLUMNS;
}
