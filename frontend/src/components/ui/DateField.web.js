import { unstable_createElement as createElement } from 'react-native-web';
import { FieldFrame, useInputStyles } from './FieldFrame';

/** The browser's own date input. Its value is empty while a date is half typed. */
export function DateField({ label, value, latest, error, onChange }) {
  const styles = useInputStyles();
  return (
    <FieldFrame label={label} error={error}>
      {createElement('input', {
        type: 'date',
        'aria-label': label,
        value,
        max: latest,
        onChange: (event) => onChange(event.target.value),
        style: [styles.input, error && styles.invalid, WEB_INPUT],
      })}
    </FieldFrame>
  );
}

const WEB_INPUT = {
  fontFamily: 'System',
  borderStyle: 'solid',
  boxSizing: 'border-box',
  width: '100%',
};
