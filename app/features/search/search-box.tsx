import {
  getSuggestionsEndpoint,
  MAX_QUERY_LENGTH,
} from '@tender-finder/domain/search';
import { keepPreviousData } from '@tanstack/react-query';
import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useApiQuery } from '../../platform/api/use-api';
import { useDebouncedValue } from '../../platform/use-debounced-value';
import { useShortcuts } from '../../platform/shortcuts/use-shortcuts';
import {
  Column,
  Icon,
  IconButton,
  PAGE_PADDING,
  Row,
  TextField,
} from '../../ui';
import { SuggestionPanel } from './suggestion-panel';

const SUGGESTION_DELAY_MS = 120;
const MIN_PREFIX_LENGTH = 2;
const NO_SUGGESTION = -1;

function useSuggestions(text: string): string[] {
  const q = useDebouncedValue(text.trim(), SUGGESTION_DELAY_MS);
  const enabled = q.length >= MIN_PREFIX_LENGTH;
  const { data } = useApiQuery(
    getSuggestionsEndpoint,
    { query: { q } },
    { enabled, placeholderData: keepPreviousData },
  );
  return enabled && data ? data.items : [];
}

interface SearchBoxProps {
  query: string;
  onSearch: (query: string) => void;
  trailing: ReactNode;
  /** The content below the box, which the suggestions cover. */
  children: ReactNode;
}

export function SearchBox({
  query,
  onSearch,
  trailing,
  children,
}: SearchBoxProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // Defined only while the user is editing.
  const [draft, setDraft] = useState<string>();
  const [activeIndex, setActiveIndex] = useState(NO_SUGGESTION);
  const suggestions = useSuggestions(draft ?? '');
  const text = draft ?? query;
  useShortcuts({ '/': () => inputRef.current?.focus() });

  function editText(value: string): void {
    setDraft(value);
    setActiveIndex(NO_SUGGESTION);
  }

  function submitText(value: string): void {
    setDraft(undefined);
    inputRef.current?.blur();
    if (value.trim() !== query) onSearch(value.trim());
  }

  function handleKey(key: string): void {
    if (key === 'ArrowDown')
      setActiveIndex(Math.min(activeIndex + 1, suggestions.length - 1));
    if (key === 'ArrowUp')
      setActiveIndex(Math.max(activeIndex - 1, NO_SUGGESTION));
    if (key === 'Tab') submitText(text);
    if (key === 'Escape') submitText(query);
  }

  return (
    <Column gap={0} grow>
      <View style={styles.box}>
        <TextField
          ref={inputRef}
          label="Buscar licitações"
          isLabelHidden
          placeholder="Produto, serviço ou órgão"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onFocus={() => editText(text)}
          onChangeText={editText}
          onKeyPress={({ nativeEvent }) => handleKey(nativeEvent.key)}
          onSubmitEditing={() => submitText(suggestions[activeIndex] ?? text)}
          leading={<Icon source={SearchIcon} />}
          trailing={
            <Row gap={0}>
              {text ? (
                <IconButton
                  icon={X}
                  label="Limpar busca"
                  color="muted"
                  onPress={() => submitText('')}
                />
              ) : null}
              {trailing}
            </Row>
          }
        />
      </View>
      <Column gap={0} grow>
        {children}
        {draft !== undefined && (
          <SuggestionPanel
            suggestions={suggestions}
            activeIndex={activeIndex}
            onSelect={submitText}
            onDismiss={() => submitText(text)}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: PAGE_PADDING, paddingTop: 2, paddingBottom: 8 },
});
