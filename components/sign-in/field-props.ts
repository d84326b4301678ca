import type { TextInputProps } from 'react-native';

type FieldProps = TextInputProps & { label: string; hint?: string };

export const EMAIL_FIELD_PROPS = {
  label: 'Email address',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'send',
} satisfies FieldProps;

export const PHONE_FIELD_PROPS = {
  label: 'Mobile number',
  keyboardType: 'phone-pad',
  autoComplete: 'tel',
} satisfies FieldProps;
