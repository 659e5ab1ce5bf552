import {hasWords, searchKey, searchWords} from '@group-fitness/domain/search';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../utils/format';
import {Text} from '../basics/Text';
import {OptionRow} from '../controls/OptionRow';
import {SearchField} from '../controls/SearchField';
import {Rows} from '../layout/Rows';
import {Sheet} from './Sheet';

const MOST_SHOWN = 40;

export interface SelectOption {
  value: string;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
}

interface Props {
  title: string;
  options: readonly SelectOption[];
  value?: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** A searchable list in a sheet. Render it only while it is open. */
export function SelectSheet({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('common');
  const [search, setSearch] = useState('');
  const searchable = useMemo(
    () =>
      [
        ...options.filter(option => option.value === value),
        ...options.filter(option => option.value !== value),
      ].map(option => ({
        ...option,
        words: searchKey(dotted(option.label, option.detail)),
      })),
    [options, value],
  );
  const wanted = searchWords(search);
  const matches = searchable.filter(({words}) => hasWords(words, wanted));

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      pinned={
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      }>
      <Rows>
        {matches.slice(0, MOST_SHOWN).map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </Rows>
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text color="muted" role="status" centered>
          {t(matches.length ? 'moreMatches' : 'noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
