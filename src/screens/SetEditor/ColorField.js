import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Icon from '../../components/base/Icon';
import Touchable from '../../components/controls/Touchable';
import Field from '../../components/form/Field';
import { LABEL_PALETTE } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { LABEL_COLORS } from '../../domain/model';
import { createStyleHook } from '../../hooks/useTheme';

export default function ColorField({ form }) {
  const styles = useStyles();
  const { field } = useController({ control: form.control, name: 'color' });

  return (
    <Field label="Label color" labelSuffix={LABEL_PALETTE[field.value].name}>
      <View role="radiogroup" aria-label="Label color" style={styles.palette}>
        {LABEL_COLORS.map(color => {
          const { name, background, foreground } = LABEL_PALETTE[color];
          const isSelected = color === field.value;
          return (
            <Touchable
              key={color}
              role="radio"
              label={name}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: background }]}>
                  {isSelected && (
                    <Icon
                      name="check"
                      size={22}
                      style={{ color: foreground }}
                    />
                  )}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  option: { width: '20%', alignItems: 'center' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADII.round,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: RADII.round,
  },
}));
