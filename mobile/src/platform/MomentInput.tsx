import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';

import { usePalette } from '@/design/theme';
import { size, space, textStyles } from '@/design/tokens';

export interface MomentInputProps {
  mode: 'date' | 'datetime';
  label: string;
  value: Date | null;
  /** The value in words, or a prompt while there is none. */
  caption: string;
  latest?: Date;
  onChange: (value: Date | null) => void;
}

export function MomentInput({
  mode,
  label,
  value,
  caption,
  latest,
  onChange,
}: MomentInputProps): ReactElement {
  const colours = usePalette();
  const [wheelShown, setWheelShown] = useState(false);

  function open(): void {
    // The keyboard of another field would cover the wheel.
    Keyboard.dismiss();
    const start = value ?? new Date();
    if (Platform.OS === 'ios') {
      // The wheel reports changes only, so what it first shows must count as chosen.
      onChange(start);
      setWheelShown(!wheelShown || !value);
      return;
    }
    // Android has one dialog for the date and another for the time.
    const askTime = (day: Date): void =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_, moment) => onChange(moment),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      maximumDate: latest,
      onValueChange: (_, day) => (mode === 'date' ? onChange(day) : askTime(day)),
    });
  }

  return (
    <View style={{ flex: 1 }}>
      <Pressable
        role="button"
        aria-label={`${label}: ${caption}`}
        onPress={open}
        style={({ pressed }) => ({
          minHeight: size.button,
          justifyContent: 'center',
          paddingHorizontal: space.md,
          opacity: pressed ? 0.6 : 1,
        })}
      >
        <Text style={[textStyles.prose, { color: value ? colours.text : colours.muted }]}>
          {caption}
        </Text>
      </Pressable>
      {wheelShown && value && (
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={value}
          maximumDate={latest}
          onValueChange={(_, moment) => onChange(moment)}
        />
      )}
    </View>
  );
}
