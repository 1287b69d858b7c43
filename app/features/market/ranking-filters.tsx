import {
  type RankingQuery,
  rankingSortSchema,
} from '@tender-finder/domain/market';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row, SegmentedControl } from '../../ui';
import { parseUf, StateChip } from './state-chip';

const RANKING_LENGTH = 50;

export interface RankingParams {
  uf?: string;
  sort?: string;
}

export function parseRankingParams({ uf, sort }: RankingParams): RankingQuery {
  return {
    uf: parseUf(uf),
    sort: rankingSortSchema.catch('count').parse(sort),
    limit: RANKING_LENGTH,
  };
}

interface RankingFiltersProps {
  ranking: RankingQuery;
  countLabel: string;
  onChange: (params: RankingParams) => void;
  /** More chips. */
  children?: ReactNode;
}

export function RankingFilters({
  ranking,
  countLabel,
  onChange,
  children,
}: RankingFiltersProps): ReactElement {
  return (
    <Column gap={8}>
      <Row wrap>
        <StateChip uf={ranking.uf} onChange={(uf) => onChange({ uf })} />
        {children}
      </Row>
      <SegmentedControl
        options={[
          { value: 'count', label: countLabel },
          { value: 'value', label: 'Maior valor' },
        ]}
        value={ranking.sort}
        onChange={(sort) => onChange({ sort })}
      />
    </Column>
  );
}
