import { commonProblems, type ProblemType } from '@tender-finder/domain/api';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { isProblem } from '../../platform/api/errors';
import { Column, EmptyState, QueryContent, Text } from '../../ui';

interface PageContentProps<Data> {
  query: UseQueryResult<Data>;
  notFoundProblem: ProblemType;
  children: (data: Data) => ReactNode;
}

/** `QueryContent` for a page whose link may hold an unknown or malformed id, which no retry fixes. */
export function PageContent<Data>({
  query,
  notFoundProblem,
  children,
}: PageContentProps<Data>): ReactElement {
  const isNotFound = [notFoundProblem, commonProblems.invalidRequest].some(
    (problem) => isProblem(query.error, problem),
  );
  if (isNotFound)
    return (
      <EmptyState
        icon={SearchX}
        title="Nada encontrado"
        message={notFoundProblem.message}
      />
    );
  return <QueryContent query={query}>{children}</QueryContent>;
}

export function PageHeading({
  title,
  caption,
}: {
  title: string;
  caption: string | null;
}): ReactElement {
  return (
    <Column gap={4}>
      <Text variant="title" role="heading" aria-level={2} numberOfLines={4}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted" selectable>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
