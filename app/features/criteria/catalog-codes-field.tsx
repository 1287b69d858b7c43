import {
  catalogCodeSchema,
  listCatalogEntriesEndpoint,
  searchCatalogEndpoint,
} from '@tender-finder/domain/catalog';
import { truncateText } from '@tender-finder/domain/text';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { getUserMessage } from '../../platform/api/errors';
import { useApiQuery } from '../../platform/api/use-api';
import { useDebouncedValue } from '../../platform/use-debounced-value';
import {
  Column,
  ListCard,
  ListRow,
  type ListValueProps,
  RemovableChips,
  TextField,
} from '../../ui';

const MAX_SHOWN_ENTRY_COUNT = 8;

export function CatalogCodesField({
  value,
  onChange,
  error,
}: ListValueProps<string> & { error?: string }): ReactElement {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const search = useApiQuery(
    searchCatalogEndpoint,
    { query: { q } },
    { enabled: q !== '' },
  );
  const chosen = useApiQuery(
    listCatalogEntriesEndpoint,
    { query: { codes: [...value] } },
    { enabled: value.length > 0, placeholderData: keepPreviousData },
  );

  const entries = text
    ? (search.data?.items.slice(0, MAX_SHOWN_ENTRY_COUNT) ?? [])
    : [];
  // The catalogue holds only codes that were bought recently; any other can be typed.
  const typedCode = catalogCodeSchema.safeParse(text.trim()).data;
  const unlistedCode = entries.some(({ code }) => code === typedCode)
    ? undefined
    : typedCode;

  function addCode(code: string): void {
    setText('');
    onChange([...new Set([...value, code])]);
  }

  function getCodeLabel(code: string): string {
    const entry = chosen.data?.items.find((item) => item.code === code);
    return entry ? `${code} · ${entry.name}` : code;
  }

  return (
    <Column gap={8}>
      <TextField
        label="Códigos CATMAT ou CATSER (opcional)"
        placeholder="Nome ou código"
        value={text}
        onChangeText={setText}
        maxLength={100}
        hint={
          text && search.data?.items.length === 0 && !typedCode
            ? 'Nada com esse nome no catálogo.'
            : undefined
        }
        error={
          search.error && !typedCode ? getUserMessage(search.error) : error
        }
      />
      {(entries.length > 0 || unlistedCode !== undefined) && (
        <ListCard>
          {unlistedCode !== undefined && (
            <ListRow
              title={`Usar o código ${unlistedCode}`}
              trailing={null}
              onPress={() => addCode(unlistedCode)}
            />
          )}
          {entries.map(({ code, name, description }) => (
            <ListRow
              key={code}
              title={`${code} · ${name}`}
              description={truncateText(description, 120)}
              trailing={null}
              onPress={() => addCode(code)}
            />
          ))}
        </ListCard>
      )}
      <RemovableChips
        value={value}
        onChange={onChange}
        getLabel={getCodeLabel}
      />
    </Column>
  );
}
