import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { centred } from '../../styles/theme';
import { Leaf, Picture } from '../Picture';

/** Fills its parent with the reference's thumbnail, or with a leaf when there is none to be had. */
export function ReferenceThumbnail({ uri }) {
  const [failedUri, setFailedUri] = useState(null);
  if (uri && uri !== failedUri) return <Picture uri={uri} onError={() => setFailedUri(uri)} />;
  return (
    <View testID="leaf" style={[StyleSheet.absoluteFill, centred]}>
      <Leaf />
    </View>
  );
}
