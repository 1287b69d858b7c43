import type { Row as SyncedRow } from '@tender-finder/domain/sync';
import type {
  documentEntity,
  DocumentStatus,
} from '@tender-finder/domain/vault';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type ColorName, Row, Text } from '../../ui';

export interface VaultEntry {
  document: SyncedRow<typeof documentEntity>;
  status: DocumentStatus;
}

const TILES: {
  status: DocumentStatus;
  color: ColorName;
  singular: string;
  plural: string;
}[] = [
  {
    status: 'expired',
    color: 'danger',
    singular: 'vencido',
    plural: 'vencidos',
  },
  {
    status: 'expiring',
    color: 'warning',
    singular: 'vencendo',
    plural: 'vencendo',
  },
  { status: 'valid', color: 'success', singular: 'válido', plural: 'válidos' },
];

/** A certificate with a restriction is of no use either, so it counts with the expired. */
export function getSummaryStatus({
  document,
  status,
}: VaultEntry): DocumentStatus {
  return document.restriction ? 'expired' : status;
}

interface VaultSummaryProps {
  entries: VaultEntry[];
  selectedStatus: DocumentStatus | undefined;
  onSelect: (status: DocumentStatus | undefined) => void;
}

export function VaultSummary({
  entries,
  selectedStatus,
  onSelect,
}: VaultSummaryProps): ReactElement {
  return (
    <Row align="stretch">
      {TILES.map(({ status, color, singular, plural }) => {
        const counted = entries.filter(
          (entry) => getSummaryStatus(entry) === status,
        );
        const hasRestriction = counted.some((entry) => entry.status !== status);
        const statusName = counted.length === 1 ? singular : plural;
        const isSelected = status === selectedStatus;
        return (
          <Card
            key={status}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : status)}
            style={styles.tile}
          >
            <Text
              variant="display"
              color={counted.length > 0 ? color : 'muted'}
            >
              {counted.length}
            </Text>
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'primary' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {hasRestriction ? 'a resolver' : statusName}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 0 } });
