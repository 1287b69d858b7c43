import { formatNumber } from '@tender-finder/domain/numbers';
import { useLinkTo } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ListCard,
  ListRow,
  Row,
  Section,
  Tag,
  Text,
  type Tone,
  Touchable,
} from '../../ui';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 30;

export interface OverviewRow {
  /** The screen that a tap opens, with its company. */
  link: string;
  companyName: string;
  title: string;
  description: string;
  status: string;
  tone: Tone;
}

interface OverviewSectionProps {
  title: string;
  rows: OverviewRow[];
  emptyMessage: string;
}

export function OverviewSection({
  title,
  rows,
  emptyMessage,
}: OverviewSectionProps): ReactElement {
  const linkTo = useLinkTo();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={title}>
      <ListCard>
        {rows.length === 0 && <ListRow color="muted" title={emptyMessage} />}
        {rows.slice(0, shownCount).map((row) => (
          <Touchable
            key={row.link + row.status}
            onPress={() => linkTo(row.link)}
            style={styles.row}
          >
            <Text variant="label" color="primary" numberOfLines={1}>
              {row.companyName}
            </Text>
            <Text variant="strong" numberOfLines={2}>
              {row.title}
            </Text>
            {row.description ? (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {row.description}
              </Text>
            ) : null}
            <Row>
              <Tag label={row.status} tone={row.tone} />
            </Row>
          </Touchable>
        ))}
        {rows.length > shownCount && (
          <ListRow
            color="primary"
            title={`Ver mais (${formatNumber(rows.length - shownCount)})`}
            trailing={null}
            onPress={() => setShownCount(shownCount + ROW_COUNT_STEP)}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: 14, gap: 4 } });
