import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { TYPE_SCALE } from '../../styles/typeScale';
import { Stack } from './Stack';
import { Text } from './Text';

/** A control between its label and its error or hint. */
export function FieldFrame({ label, error, hint, children }) {
  return (
    <Stack gap="xs">
      {label && (
        <Text kind="small" tone="muted" strong>
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text kind="small" tone={error ? 'loss' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  input: {
    fontSize: TYPE_SCALE.body.fontSize,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    color: palette.text,
  },
  code: {
    fontSize: TYPE_SCALE.title.fontSize,
    fontWeight: '600',
    letterSpacing: 3,
    textAlign: 'center',
    minHeight: 60,
  },
  invalid: { borderColor: palette.loss },
}));
