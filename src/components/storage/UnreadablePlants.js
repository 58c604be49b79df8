import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { usePicturesByPlant } from '../../hooks/usePicturesByPlant';
import { t } from '../../i18n';
import { actions, store } from '../../store';
import { space } from '../../styles/theme';
import { Button } from '../Button';
import { ConfirmedAction } from '../ConfirmedAction';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Leaf, StoredPicture } from '../Picture';

// A list's header is drawn whole, and a whole deck can be unreadable.
const ROWS_AT_A_TIME = 10;

function UnreadableList({ plantIds }) {
  const pictures = usePicturesByPlant();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  return (
    <View>
      <Notice text={t('storage.unreadableHelp', { count: plantIds.length })} style={styles.inset} />
      {plantIds.slice(0, rowCount).map((id) => (
        <ListRow
          key={id}
          thumbnail={pictures.has(id) ? <StoredPicture imageUri={pictures.get(id)} /> : <Leaf />}
          name={t('storage.unreadableName')}
        >
          <ConfirmedAction
            action="deleteUnreadable"
            variant="redOutlined"
            perform={() => actions.deletePlant(id)}
            style={styles.delete}
          />
        </ListRow>
      ))}
      {plantIds.length > rowCount && (
        <Button
          variant="bare"
          label={t('storage.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
          style={styles.inset}
        />
      )}
    </View>
  );
}

/** The plants whose records could not be put back, each with its picture and a way to delete it. */
export function UnreadablePlants() {
  const plantIds = useStore(
    store,
    useShallow((state) => state.unreadableIds),
  );
  return plantIds.length > 0 && <UnreadableList plantIds={plantIds} />;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.l, marginVertical: space.s },
  delete: { alignSelf: 'flex-start' },
});
