import { View } from 'react-native';
import { RADII } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';

/** A row that draws its own part of the card's border, so a virtualized list can form a card. */
export default function CardRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
