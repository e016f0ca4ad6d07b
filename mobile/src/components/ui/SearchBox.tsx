import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space } from '@/design/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={TEXT_LIMITS.search}
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={{ paddingLeft: space.md }}>
          <Icon name="search" size={18} colour="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
