import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_OVERLAP, MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import AppText from '../base/AppText';
import IconButton from '../controls/IconButton';
import HeaderSurface from './HeaderSurface';

function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
  );
}

/** The fixed title bar. `actions` follow the title, and `children` go below it. */
export default function ScreenHeader({
  title,
  hasBackButton,
  actions,
  children,
}) {
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACING.sm) + SPACING.xs;

  return (
    <HeaderSurface style={[styles.header, { paddingTop }]}>
      <View style={styles.titleRow}>
        {hasBackButton && <BackButton />}
        {title && (
          <AppText
            role="heading"
            variant={hasBackButton ? 'heading' : 'title'}
            color="onHeader"
            isCentered={hasBackButton}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={hasBackButton ? styles.pageTitle : styles.tabTitle}
          >
            {title}
          </AppText>
        )}
        {actions ?? <View style={styles.actionSpacer} />}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    marginBottom: -HEADER_OVERLAP,
    paddingBottom: SPACING.sm,
  },
  titleRow: {
    minHeight: MIN_HEIGHTS.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  pageTitle: { flex: 1 },
  tabTitle: { flexGrow: 1 },
  actionSpacer: { width: MIN_HEIGHTS.iconButton },
});
