import { cardEntity, findCardByTender } from '@tender-finder/domain/funnel';
import type { Tender } from '@tender-finder/domain/tenders';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import { Button, Row, useActionRunner, useToast } from '../../ui';
import { useFunnel } from './use-funnel';

export const TrackButton = observer(function TrackButton({
  tender,
}: {
  tender: Tender;
}) {
  const funnel = useFunnel();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const runAction = useActionRunner();
  const card = findCardByTender(funnel.cards, tender.controlNumber);

  function trackTender(): void {
    if (card) return showToast(cardEntity.duplicateMessage);
    funnel.trackTender(tender);
    // Over the plan's limit the create is parked, and the paywall opens instead.
    if (findCardByTender(funnel.cards, tender.controlNumber))
      showToast('Adicionada ao funil, em Análise');
  }

  return (
    <Row wrap>
      <Button
        label={card ? 'Acompanhando' : 'Acompanhar'}
        variant={card ? 'secondary' : 'primary'}
        icon={card && Check}
        onPress={() => runAction(trackTender)}
        style={styles.button}
      />
      {card && (
        <Button
          label="Ver no funil"
          onPress={() =>
            navigateToTab(navigation, 'Funnel', { cardId: card.id })
          }
          style={styles.button}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
