import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { usePlatform } from '../../platform/platform';
import { Notice } from '../../ui';
import { useCompany } from '../companies';
import { useSync } from '../sync';

/** While offline, the sync banner already says what is waiting. */
export const UploadErrorNotice = observer(function UploadErrorNotice() {
  const { isOnline } = usePlatform().connectivity;
  const sync = useSync();
  const { company } = useCompany();
  if (!isOnline || !sync.getUploadError(company.id)) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudUpload}
      message="O envio de um arquivo falhou. Ele está salvo neste aparelho e tentaremos de novo."
      action={{
        label: 'Enviar agora',
        onPress: () => void sync.syncNow(company.id),
      }}
    />
  );
});
