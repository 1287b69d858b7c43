import {
  getSuggestionsEndpoint,
  MAX_QUERY_LENGTH,
} from '@tender-finder/domain/search';
import { foldText } from '@tender-finder/domain/text';
import { keepPreviousData } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useApiQuery } from '../../platform/api/use-api';
import { useDebouncedValue } from '../../platform/use-debounced-value';
import {
  Chip,
  Column,
  type FieldProps,
  IconButton,
  type ListValueProps,
  RemovableChips,
  Row,
  TextField,
} from '../../ui';

// A comma before a digit is a decimal separator, as in "cabo 2,5mm".
const KEYWORD_SEPARATOR = /[;\n]|,(?!\d)/;

/** The keywords in `text` that `existing` does not have yet. */
function parseNewKeywords(text: string, existing: readonly string[]): string[] {
  const keywords: string[] = [];
  for (const keyword of text
    .split(KEYWORD_SEPARATOR)
    .map((part) => part.trim())) {
    const isRepeated = [...existing, ...keywords].some(
      (other) => foldText(other) === foldText(keyword),
    );
    if (keyword && !isRepeated) keywords.push(keyword);
  }
  return keywords;
}

interface KeywordsFieldProps extends FieldProps, ListValueProps<string> {
  placeholder?: string;
  /** Offered while nothing is typed. */
  examples?: readonly string[];
}

/** Text still in the input is already part of `value`, so saving never drops it. */
export function KeywordsField({
  value,
  onChange,
  examples = [],
  ...field
}: KeywordsFieldProps): ReactElement {
  const [draft, setDraft] = useState({ text: '', keywords: [] as string[] });
  const chipKeywords = value.filter(
    (keyword) => !draft.keywords.includes(keyword),
  );
  const q = useDebouncedValue(
    draft.keywords.at(-1)?.slice(0, MAX_QUERY_LENGTH) ?? '',
  );
  const { data } = useApiQuery(
    getSuggestionsEndpoint,
    { query: { q } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const suggestions = (draft.text && q ? (data?.items ?? []) : examples).filter(
    (suggestion) => !chipKeywords.includes(suggestion),
  );

  function changeText(text: string): void {
    const keywords = parseNewKeywords(text, chipKeywords);
    setDraft({ text, keywords });
    onChange([...chipKeywords, ...keywords]);
  }

  function commitDraft(): void {
    setDraft({ text: '', keywords: [] });
  }

  function acceptSuggestion(suggestion: string): void {
    const keptKeywords = [...chipKeywords, ...draft.keywords.slice(0, -1)];
    commitDraft();
    onChange([...keptKeywords, ...parseNewKeywords(suggestion, keptKeywords)]);
  }

  return (
    <Column gap={8}>
      <TextField
        {...field}
        value={draft.text}
        onChangeText={changeText}
        onSubmitEditing={commitDraft}
        blurOnSubmit={false}
        autoCapitalize="none"
        trailing={
          draft.text ? (
            <IconButton
              icon={Plus}
              label="Adicionar palavra"
              color="primary"
              onPress={commitDraft}
            />
          ) : null
        }
      />
      <RemovableChips
        value={chipKeywords}
        onChange={(keywords) => onChange([...keywords, ...draft.keywords])}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon={Plus}
              label={suggestion}
              accessibilityLabel={`Adicionar ${suggestion}`}
              onPress={() => acceptSuggestion(suggestion)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
