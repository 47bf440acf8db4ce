import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CHIP_SIZES, SPACING } from '../../constants/layout';
import { hasLongText } from '../../utils/textLength';
import Pill from '../controls/Pill';
import AdaptiveRow from '../layout/AdaptiveRow';
import Sheet from '../overlays/Sheet';
import SetSummary from './SetSummary';

/** A Sheet headed by one set, with an optional link to its details. */
export default function SetSheet({
  controller,
  batterySet,
  title,
  subtitle,
  hasDetailsLink,
  children,
}) {
  const navigation = useNavigation();

  async function handleDetails() {
    await controller.closeSheet();
    navigation.navigate('SetDetail', { setId: batterySet.id });
  }

  return (
    <Sheet controller={controller} title={title}>
      <AdaptiveRow
        accessory={
          hasDetailsLink && <Pill label="Details" onPress={handleDetails} />
        }
        isContentWide={hasLongText(batterySet)}
        indent={CHIP_SIZES.card + SPACING.md}
        style={styles.header}
      >
        <SetSummary
          batterySet={batterySet}
          chipSize={CHIP_SIZES.card}
          title={title}
          titleVariant="title"
          titleRole="heading"
          subtitle={subtitle}
        />
      </AdaptiveRow>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.xs } });
