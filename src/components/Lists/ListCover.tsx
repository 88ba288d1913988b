import {View} from 'react-native';
import {createStyles} from '../../theme';
import type {Category} from '../../types/models';
import {COVER_CATEGORY_COUNT} from '../../utils/lists';
import {CategoryTile, IconTile} from '../shared';

const GAP = 2;

interface ListCoverProps {
  categories: Category[];
  size?: number;
}

/** A mosaic of a list's first categories. */
export function ListCover({categories, size = 58}: ListCoverProps) {
  const styles = useStyles();
  const cellSize = (size - GAP) / 2;

  if (categories.length === 0) {
    return <IconTile icon="format-list-bulleted" tone="neutral" size={size} />;
  }
  if (categories.length === 1) {
    return <CategoryTile category={categories[0]} size={size} />;
  }
  return (
    <View style={[styles.mosaic, {width: size, borderRadius: size / 4}]}>
      {Array.from({length: COVER_CATEGORY_COUNT}, (_, index) => (
        <View
          key={index}
          style={[styles.cell, {width: cellSize, height: cellSize}]}>
          {index < categories.length && (
            <CategoryTile
              category={categories[index]}
              size={cellSize}
              radius={0}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  mosaic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: GAP,
    overflow: 'hidden',
  },
  cell: {backgroundColor: colors.input},
}));
