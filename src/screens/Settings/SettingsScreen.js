import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import AppText from '../../components/base/AppText';
import TitledCard from '../../components/cards/TitledCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SizeFilter from '../../components/sets/SizeFilter';
import { SPACING } from '../../constants/layout';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { usePageStyle } from '../../hooks/useLayout';
import { showActionErrorToast } from '../../utils/toast';
import DataCard from './DataCard';
import ReadingsNotice from './ReadingsNotice';

export default function SettingsScreen() {
  const pageStyle = usePageStyle();
  const { preferences } = useAppData();
  const { updatePreferences } = useActions();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={[pageStyle, styles.cards]}>
        <TitledCard icon="filter-variant" title="Default size filter">
          <SizeFilter
            label="Default size filter"
            value={preferences.defaultSizeFilter}
            onChange={defaultSizeFilter =>
              updatePreferences({ defaultSizeFilter }).catch(
                showActionErrorToast,
              )
            }
            style={styles.sizeFilter}
          />
        </TitledCard>
        <DataCard />
        <ReadingsNotice />
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
        >{`Rotacell ${version}\nNo account, no ads, no tracking.`}</AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  sizeFilter: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
