import { MAX_SCORED_TENDER_COUNT } from '@tender-finder/domain/fit';
import { isCardActive } from '@tender-finder/domain/funnel';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import type { TabParamList } from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import { EmptyState, Screen } from '../../ui';
import { FunnelSummaryBar } from '../bids';
import { CompanySwitcher } from '../companies';
import { FunnelExportButton } from '../exports';
import { FitScoresProvider } from '../fit';
import { OwnItemsProvider } from '../products';
import { Board } from './board';
import { CardSheet } from './sheet/card-sheet';
import { useFunnel } from './use-funnel';

export const FunnelScreen = observer(function FunnelScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Funnel'>) {
  const { cards } = useFunnel();
  const now = useNow();
  // The sheet would cover a screen opened from it, so it waits for the return.
  const isFocused = useIsFocused();
  const openCard = cards.find(({ id }) => id === route.params?.cardId);
  const setOpenCardId = useCallback(
    (cardId?: string) => navigation.setParams({ cardId }),
    [navigation],
  );

  return (
    <Screen
      title="Funil"
      overline={<CompanySwitcher />}
      actions={cards.length > 0 && <FunnelExportButton />}
      isScrollable={cards.length === 0}
      maxWidth="100%"
    >
      <FunnelSummaryBar />
      {cards.length === 0 ? (
        <EmptyState
          icon={Columns3}
          title="Seu funil está vazio"
          message="Abra uma licitação e toque em Acompanhar. Ela aparece aqui, e você a leva da análise ao resultado."
          action={{
            label: 'Buscar licitações',
            onPress: () => navigation.navigate('Find'),
          }}
        />
      ) : (
        <FitScoresProvider
          listName="funnel"
          controlNumbers={cards.map(({ controlNumber }) => controlNumber)}
          batchSize={MAX_SCORED_TENDER_COUNT}
        >
          <OwnItemsProvider
            controlNumbers={cards
              .filter(isCardActive)
              .map(({ controlNumber }) => controlNumber)}
          >
            <Board
              now={now}
              revealedColumn={openCard?.placement.column}
              onOpenCard={setOpenCardId}
            />
          </OwnItemsProvider>
        </FitScoresProvider>
      )}
      {openCard && isFocused && (
        <CardSheet
          key={openCard.id}
          card={openCard}
          now={now}
          onClose={() => setOpenCardId(undefined)}
        />
      )}
    </Screen>
  );
});
