import Search from 'lucide-react-native/icons/search';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../icon';
import { useTextScale } from '../room';
import { useColors } from '../theme';
import { space, textScales } from '../tokens';
import { Labelled, useBoxStyles, type InputProps } from './labelled';

export type TextBoxProps = InputProps<string> & Omit<TextInputProps, 'value' | 'onChange'>;

/** For codes, tags and addresses, which a keyboard must not improve. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
export const secret = { ...verbatim, secureTextEntry: true };

export function BareInput({
  label,
  error,
  value,
  onChange,
  style,
  ...rest
}: Omit<TextBoxProps, 'hint'>) {
  const styles = useBoxStyles();
  const tall = rest.multiline && ({ minHeight: 96, textAlignVertical: 'top' } as const);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      onChangeText={onChange}
      maxFontSizeMultiplier={textScales.content}
      placeholderTextColor={useColors().muted}
      style={[styles.box, styles.text, Boolean(error) && styles.invalid, tall, style]}
      {...rest}
    />
  );
}

export function TextBox({ hint, ...props }: TextBoxProps) {
  return (
    <Labelled label={props.label} hint={hint} error={props.error}>
      <BareInput {...props} />
    </Labelled>
  );
}

export function SearchBox(props: Omit<TextBoxProps, 'hint' | 'error'>) {
  return (
    <View style={{ justifyContent: 'center' }}>
      <BareInput
        role="searchbox"
        placeholder={props.label}
        style={{ paddingLeft: 30 + 10 * useTextScale() }}
        {...verbatim}
        {...props}
      />
      <View style={{ position: 'absolute', left: space.md, pointerEvents: 'none' }}>
        <Icon shape={Search} size={18} />
      </View>
    </View>
  );
}
