import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';

import { AppText } from './app-text';
import { AppTextInput } from './app-text-input';
import { ErrorText } from './error-text';
import { SectionLabel } from './section-label';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
  /** A unit or file extension shown after the text. */
  suffix?: string;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-captionText' : 'border-controlBackground';
}

export function TextField({
  label,
  errorMessage,
  suffix,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getBorderClass(Boolean(errorMessage), isFocused);
  return (
    <View className="gap-2">
      <SectionLabel label={label} />
      <View
        className={`flex-row items-center gap-2 rounded-key border bg-controlBackground px-3 ${borderClass}`}
      >
        <AppTextInput
          aria-label={label}
          className={`py-3 ${className}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText size="detail" color="detailText">
            {suffix}
          </AppText>
        )}
      </View>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </View>
  );
}
