import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Icon,
  type IconSource,
  ListRow,
  useActionRunner,
  useColors,
} from '../../../ui';

interface DownloadRowProps {
  icon: IconSource;
  title: string;
  description: string;
  onDownload: () => Promise<void>;
}

export function DownloadRow({
  icon,
  title,
  description,
  onDownload,
}: DownloadRowProps): ReactElement {
  const colors = useColors();
  const runAction = useActionRunner();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: onDownload,
    networkMode: 'always',
  });
  return (
    <ListRow
      icon={icon}
      title={title}
      description={isPending ? 'Preparando o arquivo…' : description}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon source={Download} size={18} color="primary" />
        )
      }
      onPress={isPending ? undefined : () => runAction(() => mutateAsync())}
    />
  );
}
