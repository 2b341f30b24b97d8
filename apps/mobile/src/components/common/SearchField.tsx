import { useEffect, useState, type ReactElement } from 'react';

import { TextField } from '@/components/forms/TextField';

import { IconButton } from './IconButton';

// New results render dozens of rows, which would delay the next key.
const SEARCH_DELAY_MS = 150;

interface SearchFieldProps {
  label: string;
  /** Receives the text when typing pauses. It must keep its identity between renders. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  useEffect(() => {
    const timeoutId = setTimeout(() => onSearch(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [onSearch, text]);

  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={text}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            size={20}
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
