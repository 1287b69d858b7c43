import { alertProfileEntity } from '@tender-finder/domain/alerts';
import { formatCount } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Column, InlineButton, PAGE_PADDING, Row, Text } from '../../ui';
import { useCompany } from '../companies';
import { useAlertSummary } from './use-inbox';

export interface ProfileFilterProps {
  alertProfileId: string | undefined;
  onSelectProfile: (alertProfileId: string | undefined) => void;
}

interface InboxHeaderProps extends ProfileFilterProps {
  /** Absent while no hit is listed. */
  onMarkAllRead: (() => void) | undefined;
}

export const InboxHeader = observer(function InboxHeader({
  alertProfileId,
  onSelectProfile,
  onMarkAllRead,
}: InboxHeaderProps) {
  const profiles = useCompany().replica.listRows(alertProfileEntity);
  const summary = useAlertSummary();
  const getUnreadCount = (id: string | undefined): number =>
    (id ? summary?.unreadCountByProfile[id] : summary?.unreadCount) ?? 0;
  const unreadCount = getUnreadCount(alertProfileId);
  // A push selects its profile, whose chip must not be off the screen.
  const options = [
    { id: undefined, name: 'Todos' },
    ...profiles.filter(({ id }) => id === alertProfileId),
    ...profiles.filter(({ id }) => id !== alertProfileId),
  ];

  return (
    <Column style={styles.header}>
      {profiles.length > 1 && (
        <ScrollView
          key={alertProfileId}
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          style={styles.chips}
          contentContainerStyle={styles.chipsContent}
        >
          {options.map(({ id, name }) => (
            <Chip
              key={id ?? name}
              role="radio"
              label={
                getUnreadCount(id) > 0
                  ? `${name} (${getUnreadCount(id)})`
                  : name
              }
              isSelected={id === alertProfileId}
              onPress={() => onSelectProfile(id)}
            />
          ))}
        </ScrollView>
      )}
      {onMarkAllRead && summary && (
        <Row justify="space-between" wrap>
          <Text variant="label" aria-live="polite">
            {unreadCount > 0
              ? formatCount(unreadCount, 'não lida', 'não lidas')
              : 'Tudo lido'}
          </Text>
          {unreadCount > 0 && (
            <InlineButton
              label="Marcar todas como lidas"
              onPress={onMarkAllRead}
            />
          )}
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  chips: { marginHorizontal: -PAGE_PADDING },
  chipsContent: { gap: 8, paddingHorizontal: PAGE_PADDING },
});
