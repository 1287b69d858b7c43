import {
  type AlertCriteria,
  type AlertProfile,
  alertProfileEntity,
} from '@tender-finder/domain/alerts';
import { formatCount, formatMoney } from '@tender-finder/domain/numbers';
import { truncateText } from '@tender-finder/domain/text';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import {
  FLOATING_ACTION_CLEARANCE,
  ListCard,
  ListRow,
  Notice,
  PAGE_PADDING,
  SwitchRow,
  useActionRunner,
} from '../../ui';
import { useEntitlement } from '../billing';
import { useCompany } from '../companies';
import { FirstAlertPrompt } from './empty-states';

const MAX_KEYWORDS_TEXT_LENGTH = 100;

function summarizeCriteria(criteria: AlertCriteria): string {
  const {
    keywords,
    catalogCodes,
    excludedWords,
    ufs,
    cities,
    valueMin,
    valueMax,
    modalities,
  } = criteria;
  const formatSize = (
    { length }: unknown[],
    singular: string,
    plural: string,
  ): string => (length > 0 ? formatCount(length, singular, plural) : '');
  return [
    truncateText(keywords.join(', '), MAX_KEYWORDS_TEXT_LENGTH),
    formatSize(catalogCodes, 'código', 'códigos'),
    formatSize(excludedWords, 'palavra excluída', 'palavras excluídas'),
    ufs.length + cities.length > 0 ? ufs.join(', ') : 'Brasil inteiro',
    formatSize(cities, 'município', 'municípios'),
    valueMin && `a partir de ${formatMoney(valueMin)}`,
    valueMax && `até ${formatMoney(valueMax)}`,
    formatSize(modalities, 'modalidade', 'modalidades'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function ProfileCard({ profile }: { profile: AlertProfile }): ReactElement {
  const navigation = useAppNavigation();
  const { replica } = useCompany();
  const runAction = useActionRunner();
  return (
    <ListCard>
      <SwitchRow
        title={profile.name}
        description={summarizeCriteria(profile)}
        value={profile.active}
        onChange={(active) =>
          runAction(() =>
            replica.updateRow(alertProfileEntity, profile.id, { active }),
          )
        }
      />
      <ListRow
        icon={Pencil}
        color="primary"
        title="Editar alerta"
        onPress={() =>
          navigation.navigate('AlertProfile', { alertProfileId: profile.id })
        }
      />
    </ListCard>
  );
}

export const ProfileList = observer(function ProfileList() {
  const { isReadOnly } = useEntitlement();
  const profiles = [...useCompany().replica.listRows(alertProfileEntity)].sort(
    (left, right) => left.name.localeCompare(right.name, 'pt-BR'),
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {profiles.length === 0 && <FirstAlertPrompt />}
      {isReadOnly && profiles.length > 1 && (
        <Notice
          tone="warning"
          message="Sem assinatura, só o mais antigo dos alertas ligados recebe licitações."
        />
      )}
      {profiles.map((profile) => (
        <ProfileCard key={profile.id} profile={profile} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: FLOATING_ACTION_CLEARANCE,
  },
});
