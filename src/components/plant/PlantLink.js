import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ListRow';
import { StoredPicture } from '../Picture';

/** A plant's row, which opens its detail. */
export function PlantLink({ plant, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      thumbnail={<StoredPicture imageUri={plant.imageUri} />}
      name={plant.displayName}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      {...props}
    />
  );
}
