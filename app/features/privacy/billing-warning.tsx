import { observer } from 'mobx-react-lite';
import { Notice, useOpenUrl } from '../../ui';
import { useManagementUrl } from '../billing';

/** App Store Review Guideline 5.1.1(v) requires this warning. */
export const BillingWarning = observer(function BillingWarning() {
  const managementUrl = useManagementUrl();
  const openUrl = useOpenUrl();
  return (
    <Notice
      tone="warning"
      message="Se você assina, cancele antes na loja: a exclusão não interrompe a cobrança."
      action={
        managementUrl
          ? { label: 'Abrir loja', onPress: () => openUrl(managementUrl) }
          : undefined
      }
    />
  );
});
