import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { usePalette } from '@/design/theme';
import { corner, size, space, textStyles } from '@/design/tokens';

import type { MomentInputProps } from './MomentInput';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
} as const;

// Without a `max`, browsers take years of six digits.
const END_OF_CALENDAR = new Date(9999, 11, 31);

export function MomentInput({
  mode,
  label,
  value,
  latest = END_OF_CALENDAR,
  onChange,
}: MomentInputProps): ReactElement {
  const colours = usePalette();
  const { type, pattern } = INPUTS[mode];
  const { fontFamily, fontSize } = textStyles.prose;
  return (
    <input
      type={type}
      aria-label={label}
      value={value ? lightFormat(value, pattern) : ''}
      max={lightFormat(latest, pattern)}
      onChange={({ target }) => {
        const typed = parseISO(target.value);
        onChange(isValid(typed) ? typed : null);
      }}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: size.button,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: corner.tile,
        background: 'none',
        color: colours.text,
        fontFamily,
        fontSize,
      }}
    />
  );
}
