import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import { GUTTER } from '@/theme';

/** Keeps the lower half of the focused field and its error above the Save button. */
const FOCUSED_FIELD_MARGIN = 60;

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER, paddingVertical: 8 },
});

interface FormBodyProps {
  onSave: () => void;
  /** Shown above Save, where neither the keyboard nor scrolling can hide it. */
  suggestion: ReactNode;
  children: ReactNode;
}

/** Scrolling fields over a Save button that stays above the keyboard. */
export const FormBody = ({
  onSave,
  suggestion,
  children,
}: FormBodyProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const footerHeight = footerSize?.height ?? 0;
  useToastClearance(footerHeight);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        indicatorStyle="white"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={handleFooterLayout}
          className="gap-2 bg-background px-gutter pb-3 pt-2"
        >
          {suggestion}
          <Button label="Save" onPress={onSave} />
        </View>
      </KeyboardStickyView>
    </>
  );
};
