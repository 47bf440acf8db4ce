import { View } from 'react-native';
import { RADII } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ name, isLarge, isDestructive }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        isDestructive && styles.destructive,
      ]}
    >
      <Icon
        name={name}
        size={isLarge ? 30 : 20}
        color={isDestructive ? 'danger' : 'accentText'}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceTint,
  },
  large: {
    width: 64,
    height: 64,
    borderRadius: RADII.round,
    alignSelf: 'center',
  },
  destructive: { backgroundColor: colors.dangerTint },
}));
