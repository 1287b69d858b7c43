import type { AlertHit } from '@tender-finder/domain/alerts';
import { formatList } from '@tender-finder/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Tag, Text } from '../../ui';
import { ScoredTenderRow } from '../fit';

/** `Compra “cadeira” · alerta Móveis – SP` */
function formatReasons({ reasons }: AlertHit): string {
  const keywords = new Set(reasons.map(({ keyword }) => `“${keyword}”`));
  const names = reasons.map(({ profileName }) => profileName);
  return `Compra ${formatList([...keywords])} · ${names.length > 1 ? 'alertas' : 'alerta'} ${names.join('; ')}`;
}

interface HitRowProps {
  hit: AlertHit;
  now: Date;
  onPress: () => void;
}

export function HitRow({ hit, now, onPress }: HitRowProps): ReactElement {
  return (
    <ScoredTenderRow tender={hit.tender} now={now} onPress={onPress}>
      <Row>
        {!hit.read && (
          <View>
            <Tag tone="primary" label="Nova" />
          </View>
        )}
        <Text variant="caption" color="muted" numberOfLines={2}>
          {formatReasons(hit)}
        </Text>
      </Row>
    </ScoredTenderRow>
  );
}
