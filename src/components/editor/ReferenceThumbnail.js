import { useState } from 'react';
import { View } from 'react-native';
import { Leaf, Picture } from '../Picture';

/** The reference's thumbnail, or a leaf when there is none to be had. */
export function ReferenceThumbnail({ uri }) {
  const [failedUri, setFailedUri] = useState(null);
  if (uri && uri !== failedUri) return <Picture uri={uri} onError={() => setFailedUri(uri)} />;
  return (
    <View testID="leaf">
      <Leaf />
    </View>
  );
}
