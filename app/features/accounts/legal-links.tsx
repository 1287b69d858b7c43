import {
  privacyNoticeEndpoint,
  termsEndpoint,
} from '@tender-finder/domain/privacy';
import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/platform';
import { Button, Row, useOpenUrl } from '../../ui';

export function LegalLinks(): ReactElement {
  const { apiUrl } = usePlatform();
  const openUrl = useOpenUrl();
  return (
    <Row gap={0} justify="center" wrap>
      <Button
        variant="text"
        label="Termos de uso"
        onPress={() => openUrl(apiUrl + termsEndpoint.path)}
      />
      <Button
        variant="text"
        label="Privacidade"
        onPress={() => openUrl(apiUrl + privacyNoticeEndpoint.path)}
      />
    </Row>
  );
}
