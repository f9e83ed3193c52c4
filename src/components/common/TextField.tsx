import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getTypography } from '@/theme/typography';

import { Field, InputPill, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PillInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  /** A control at the end of the input. */
  trailing?: ReactNode;
  /** A unit after the value. */
  suffix?: string;
}

function PillInput({
  hasError,
  leading,
  trailing,
  suffix,
  onBlur,
  ...inputProps
}: PillInputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTypography(
    'body',
    inputProps.value || (inputProps.placeholder ?? ''),
  );
  return (
    <InputPill hasError={hasError} isFocused={isFocused}>
      {leading}
      <TextInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`w-12 grow pl-4 pr-2 outline-none ${inputProps.multiline ? 'min-h-20 py-3' : 'min-h-12 py-1'}`}
        style={{ fontFamily, fontSize, color: colors.text }}
      />
      {Boolean(suffix) && (
        <Text variant="caption" color="muted" className="pr-4">
          {suffix}
        </Text>
      )}
      {trailing}
    </InputPill>
  );
}

export type TextFieldProps = FieldProps & Omit<PillInputProps, 'hasError' | 'leading'>;

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'common.hideText' : 'common.showText')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <PillInput
        aria-label={label}
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        hasError={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry ? revealButton : trailing}
      />
    </Field>
  );
}

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('common.search');
  return (
    <PillInput
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
      leading={
        <View className="-mr-2 pl-4">
          <Icon name="magnify" color="muted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
