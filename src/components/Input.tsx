import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/theme';

/** The frame shows the focus. */
const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

/** Android would paint this color opaquely behind the text. Its theme already has the accent. */
const SELECTION_COLOR = Platform.OS === 'ios' ? colors.accent : undefined;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input in a frame that shows its focus and its validity. */
export const Input = ({
  isInvalid = false,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: InputProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-secondary' : 'border-transparent';
  return (
    <View
      className={`flex-row items-center rounded-2xl border bg-white/[0.055] ${isInvalid ? 'border-error' : validBorder}`}
    >
      {leading}
      <TextInput
        className="min-h-[52px] min-w-0 flex-1 px-4 font-inter text-[16px] text-primary"
        style={NO_OUTLINE}
        placeholderTextColor={colors.placeholder}
        selectionColor={SELECTION_COLOR}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};
