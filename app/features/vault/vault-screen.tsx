import { FlashList } from '@shopify/flash-list';
import { containsAllWords } from '@tender-finder/domain/text';
import {
  compareByExpiry,
  DOCUMENT_TYPE_NAMES,
  documentEntity,
  type DocumentFields,
  type DocumentStatus,
  getDocumentStatus,
} from '@tender-finder/domain/vault';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  Column,
  EmptyState,
  FLOATING_ACTION_CLEARANCE,
  Icon,
  PAGE_PADDING,
  Screen,
  TextField,
} from '../../ui';
import { CompanySwitcher, useCompany } from '../companies';
import { DocumentRow } from './document-row';
import { UploadErrorNotice } from './upload-error-notice';
import { useStatusDates } from './use-status-dates';
import { getSummaryStatus, VaultSummary } from './vault-summary';

const MIN_DOCUMENTS_FOR_SEARCH = 15;

function matchesQuery(
  { title, issuer, type }: DocumentFields,
  query: string,
): boolean {
  return containsAllWords(
    `${title} ${issuer} ${DOCUMENT_TYPE_NAMES[type]}`,
    query,
  );
}

const DocumentList = observer(function DocumentList() {
  const documents = useCompany().replica.listRows(documentEntity);
  const { today, lastClosingDate } = useStatusDates();
  const [selectedStatus, setSelectedStatus] = useState<DocumentStatus>();
  const [query, setQuery] = useState('');

  const entries = useMemo(
    () =>
      [...documents].sort(compareByExpiry).map((document) => ({
        document,
        status: getDocumentStatus(document, today, lastClosingDate),
      })),
    [documents, today, lastClosingDate],
  );
  const visibleEntries = entries.filter(
    (entry) =>
      (!selectedStatus || getSummaryStatus(entry) === selectedStatus) &&
      matchesQuery(entry.document, query),
  );
  const clearFilters = (): void => {
    setSelectedStatus(undefined);
    setQuery('');
  };

  return (
    <FlashList
      data={visibleEntries}
      keyExtractor={(entry) => entry.document.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <DocumentRow
          entry={item}
          today={today}
          isFirst={index === 0}
          isLast={index === visibleEntries.length - 1}
        />
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <UploadErrorNotice />
          <VaultSummary
            entries={entries}
            selectedStatus={selectedStatus}
            onSelect={setSelectedStatus}
          />
          {(entries.length >= MIN_DOCUMENTS_FOR_SEARCH || query !== '') && (
            <TextField
              label="Buscar no cofre"
              isLabelHidden
              placeholder="Buscar por nome, tipo ou emissor"
              leading={<Icon source={Search} />}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title="Nenhum documento aqui"
          message="Nenhum documento do cofre passa por este filtro."
          action={{ label: 'Ver todos', onPress: clearFilters }}
        />
      }
    />
  );
});

export const VaultScreen = observer(function VaultScreen() {
  const navigation = useAppNavigation();
  const isEmpty = useCompany().replica.listRows(documentEntity).length === 0;
  const openForm = (): void => navigation.navigate('DocumentForm');
  return (
    <Screen
      title="Cofre"
      overline={<CompanySwitcher />}
      actions={
        <Button
          label="Checklist"
          variant="text"
          icon={ListChecks}
          onPress={() => navigation.navigate('Checklist')}
        />
      }
      isScrollable={isEmpty}
      floatingAction={
        !isEmpty && (
          <Button
            label="Adicionar"
            accessibilityLabel="Adicionar documento"
            icon={Plus}
            onPress={openForm}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={ShieldCheck}
          title="Guarde aqui as suas certidões"
          message="Adicione um PDF ou uma foto. Lemos as datas das certidões em PDF e avisamos antes de vencerem."
          action={{ label: 'Adicionar documento', onPress: openForm }}
        />
      ) : (
        <DocumentList />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
  header: { paddingTop: 4, paddingBottom: 12 },
});
