import {
  type AgendaEntry,
  type Deadline,
  type DeadlineKind,
  describeEntry,
  isOverdue,
  reminderEntity,
} from '@tender-finder/domain/agenda';
import Bell from 'lucide-react-native/icons/bell';
import Circle from 'lucide-react-native/icons/circle';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type AppNavigation,
  useAppNavigation,
} from '../../platform/navigation';
import {
  Card,
  Column,
  Icon,
  IconButton,
  type IconSource,
  MIN_TARGET_SIZE,
  RADIUS,
  Text,
  type Tone,
  TONE_COLORS,
  Touchable,
  useActionRunner,
  useColors,
  useToast,
} from '../../ui';
import { useCompany } from '../companies';

const KIND_LOOKS: Record<DeadlineKind, { icon: IconSource; tone: Tone }> = {
  closing: { icon: Gavel, tone: 'primary' },
  challenge: { icon: Scale, tone: 'neutral' },
  expiry: { icon: FileText, tone: 'warning' },
  reminder: { icon: Bell, tone: 'neutral' },
};

function openDeadline(
  navigation: AppNavigation,
  { kind, sourceId, controlNumber }: Deadline,
): void {
  if (kind === 'reminder')
    navigation.navigate('Reminder', { reminderId: sourceId });
  else if (kind === 'expiry')
    navigation.navigate('Document', { documentId: sourceId });
  else if (controlNumber)
    navigation.navigate('TenderDetail', { controlNumber });
}

function CompleteButton({ deadline }: { deadline: Deadline }): ReactElement {
  const { replica } = useCompany();
  const runAction = useActionRunner();
  const showToast = useToast();
  const setDone = (done: boolean): void =>
    replica.updateRow(reminderEntity, deadline.sourceId, { done });

  function completeReminder(): void {
    setDone(true);
    if (replica.isParked(deadline.sourceId)) return;
    showToast('Lembrete concluído', {
      label: 'Desfazer',
      onPress: () => runAction(() => setDone(false)),
    });
  }

  return (
    <IconButton
      icon={Circle}
      color="inputBorder"
      label={`Concluir: ${deadline.title}`}
      onPress={() => runAction(completeReminder)}
    />
  );
}

interface EntryRowProps {
  entry: AgendaEntry;
  now: Date;
}

/** A deadline on its own day. */
export function DeadlineRow({ entry, now }: EntryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { deadline } = entry;
  const { icon, tone } = KIND_LOOKS[deadline.kind];
  const { foreground, background } =
    TONE_COLORS[isOverdue(deadline, now) ? 'danger' : tone];
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openDeadline(navigation, deadline)}
        style={styles.deadline}
      >
        <View
          style={[styles.iconTile, { backgroundColor: colors[background] }]}
        >
          <Icon source={icon} color={foreground} />
        </View>
        <Column gap={1} grow>
          <Text variant="label" color={foreground}>
            {describeEntry(entry, now)}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {deadline.title}
          </Text>
          {deadline.description ? (
            <Text variant="caption" color="muted">
              {deadline.description}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {deadline.kind === 'reminder' && (
        <View style={styles.completeButton}>
          <CompleteButton deadline={deadline} />
        </View>
      )}
    </Card>
  );
}

/** A warning on a lead day, drawn more lightly than the deadline itself. */
export function WarningRow({ entry, now }: EntryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { deadline } = entry;
  return (
    <Touchable
      onPress={() => openDeadline(navigation, deadline)}
      style={styles.warning}
    >
      <Icon source={KIND_LOOKS[deadline.kind].icon} size={16} />
      <Column gap={0} grow>
        <Text variant="caption" numberOfLines={1}>
          {deadline.title}
        </Text>
        {deadline.kind === 'closing' && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {deadline.description}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {describeEntry(entry, now)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: 8,
    padding: 0,
    gap: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  deadline: {
    flex: 1,
    padding: 12,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  iconTile: { padding: 10, borderRadius: RADIUS.control },
  completeButton: { paddingRight: 6 },
  warning: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
    paddingLeft: 25,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
  },
});
