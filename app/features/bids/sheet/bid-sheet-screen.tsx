import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../platform/navigation';
import { Button, Screen, useActionRunner, useIsWide } from '../../../ui';
import { BidGate } from '../bid-gate';
import type { BidStore } from '../bid-store';
import { ItemChoice } from './item-choice';
import { LineList } from './line-list';
import { LineSheet } from './line-sheet';
import { SheetFooter } from './sheet-footer';

const TITLE = 'Planilha de preços';
const TABLE_MAX_WIDTH = 1500;

const BidSheet = observer(function BidSheet({ store }: { store: BidStore }) {
  const navigation = useAppNavigation();
  const runAction = useActionRunner();
  const isWide = useIsWide();
  const [openItemNumber, setOpenItemNumber] = useState<number>();
  const { controlNumber } = store.tender;

  // On a phone, pressing a button does not blur the field that is being typed in.
  const leaveFields = useCallback(
    (onSaved: () => void) =>
      runAction(() => {
        store.saveDraft();
        Keyboard.dismiss();
        onSaved();
      }),
    [runAction, store],
  );
  const openLine = useCallback(
    (itemNumber: number) => leaveFields(() => setOpenItemNumber(itemNumber)),
    [leaveFields],
  );

  if (store.items.length === 0) return <ItemChoice store={store} />;

  const shownLine =
    openItemNumber === undefined ? undefined : store.findLine(openItemNumber);
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      maxWidth={isWide ? TABLE_MAX_WIDTH : undefined}
      actions={
        <Button
          variant="text"
          label="Itens"
          accessibilityLabel="Escolher itens"
          onPress={() =>
            leaveFields(() =>
              navigation.navigate('BidItems', { controlNumber }),
            )
          }
        />
      }
      footer={
        <SheetFooter
          store={store}
          onContinue={() =>
            leaveFields(() =>
              navigation.navigate('Proposal', { controlNumber }),
            )
          }
        />
      }
    >
      <LineList store={store} onOpenLine={openLine} />
      {shownLine && (
        <LineSheet
          store={store}
          line={shownLine}
          onClose={() => setOpenItemNumber(undefined)}
        />
      )}
    </Screen>
  );
});

export function BidSheetScreen({
  route,
}: ScreenProps<'BidSheet'>): ReactElement {
  return (
    <BidGate title={TITLE} controlNumber={route.params.controlNumber}>
      {(store) => <BidSheet store={store} />}
    </BidGate>
  );
}
