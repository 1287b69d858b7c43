import type { AlertHit } from '@tender-finder/domain/alerts';
import { capitalize, formatList } from '@tender-finder/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Tag, Text } from '../../ui';
import { ScoredTenderRow } from '../fit';

const MAX_SHOWN_KEYWORD_COUNT = 2;

/** `Compra “cadeira” · alerta Móveis – SP` */
function formatReasons({ reasons }: AlertHit): string {
  const keywords = new Set(
    reasons
      .flatMap((reason) => reason.keywords)
      .map((keyword) => `“${keyword}”`),
  );
  const names = reasons.map(({ profileName }) => profileName);
  const profilesText = `${names.length > 1 ? 'alertas' : 'alerta'} ${names.join('; ')}`;
  if (keywords.size === 0) return capitalize(profilesText);
  return `Compra ${formatList([...keywords].slice(0, MAX_SHOWN_KEYWORD_COUNT))} · ${profilesText}`;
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
