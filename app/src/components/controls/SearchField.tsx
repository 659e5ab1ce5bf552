import {limits} from '@group-fitness/domain/limits';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {Input} from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export const SearchField = memo(function SearchField({
  label,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('common');

  return (
    <Input
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={limits.search.max}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!value && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
});
