import { TextInput } from 'react-native';
import { usePalette } from '../../styles/scheme';
import { FieldFrame, useInputStyles } from './FieldFrame';

/** `bare` hides the label from sight only. `isCode` gives large, spaced type. */
export function TextField({ label, bare, isCode, error, hint, onChange, onSubmit, ...rest }) {
  const styles = useInputStyles();
  return (
    <FieldFrame label={bare ? undefined : label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={usePalette().muted}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        style={[styles.input, isCode && styles.code, error && styles.invalid]}
        {...rest}
      />
    </FieldFrame>
  );
}
