import { formatCount } from '@tender-finder/domain/numbers';
import type { SearchPage } from '@tender-finder/domain/search';
import type { SearchState } from './search-state';

/** A choice that the search made, and the button that reverses it. */
interface SearchNote {
  message: string;
  label: string;
  changes: SearchState;
}

function describeScope({ q, scope }: SearchState): SearchNote | undefined {
  if (q) return undefined;
  return scope === 'all'
    ? {
        message: 'De todos os ramos',
        label: 'Ver só as do meu perfil',
        changes: { scope: undefined },
      }
    : {
        message: 'Do seu ramo, nas suas regiões',
        label: 'Ver todas',
        changes: { scope: 'all' },
      };
}

function describeCorrection(
  { q = '' }: SearchState,
  { correctedQuery }: SearchPage,
): SearchNote | undefined {
  if (!correctedQuery) return undefined;
  return {
    message: `Mostrando resultados para “${correctedQuery}”`,
    label: `Buscar “${q}”`,
    changes: { exactSpelling: true },
  };
}

function describeUnknownValues(
  { includeUnknownValue, valueMin, valueMax }: SearchState,
  { unknownValueCount }: SearchPage,
): SearchNote | undefined {
  if (includeUnknownValue && (valueMin ?? valueMax)) {
    return {
      message: 'Incluindo as de valor desconhecido',
      label: 'Deixar de fora',
      changes: { includeUnknownValue: false },
    };
  }
  if (unknownValueCount === 0) return undefined;
  return {
    message: formatCount(
      unknownValueCount,
      'sem valor divulgado ficou de fora',
      'sem valor divulgado ficaram de fora',
    ),
    label: 'Incluir',
    changes: { includeUnknownValue: true },
  };
}

function describeMentions(
  { includeMentions }: SearchState,
  { mentionCount }: SearchPage,
): SearchNote | undefined {
  if (includeMentions) {
    return {
      message: 'As menções vêm no fim da lista',
      label: 'Ocultar menções',
      changes: { includeMentions: false },
    };
  }
  if (mentionCount === 0) return undefined;
  return {
    message: 'Outras só citam o termo',
    label: `Ver também ${formatCount(mentionCount, 'menção', 'menções')}`,
    changes: { includeMentions: true },
  };
}

export function listSearchNotes(
  state: SearchState,
  page: SearchPage,
): SearchNote[] {
  return [
    describeScope(state),
    describeCorrection(state, page),
    describeUnknownValues(state, page),
    describeMentions(state, page),
  ].filter((note) => note !== undefined);
}
