import { useEffect, useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { useBottomOffsets, usePageStyle } from '../../hooks/useLayout';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { createStyleHook } from '../../hooks/useTheme';
import { hideToast } from '../../utils/toast';
import ErrorMessage from '../base/ErrorMessage';
import Button from '../controls/Button';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/** Space below the caret for the rest of the field and its error message. */
const FIELD_CLEARANCE = 56;

/**
 * A react-hook-form `form` with Save pinned above the keyboard. `fieldNames` lists the fields
 * that can be invalid, top to bottom. A rejection of `onSubmit` shows above Save.
 */
export default function FormScreen({
  title,
  form,
  fieldNames,
  onSubmit,
  children,
}) {
  const styles = useStyles();
  const pageStyle = usePageStyle();
  const { barOffset } = useBottomOffsets();
  const { runTask, errorMessage } = useTaskRunner();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef(null);

  // An Undo from the previous screen would change the data that this form edits.
  useEffect(hideToast, []);

  function revealFirstError(errors) {
    const errorIndex = fieldNames.findIndex(name => get(errors, name));
    form.setFocus(fieldNames[errorIndex]);
    if (errorIndex === 0) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} hasBackButton />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyle, styles.fields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: barOffset - SPACING.md }}
        style={[styles.footer, { paddingBottom: barOffset - SPACING.md }]}
      >
        <View
          style={styles.footerContent}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ErrorMessage message={errorMessage} isBanner />
          <Button
            label="Save"
            onPress={() =>
              runTask(form.handleSubmit(onSubmit, revealFirstError))
            }
          />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  fields: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
}));
