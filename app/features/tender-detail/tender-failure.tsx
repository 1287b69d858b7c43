import { commonProblems } from '@tender-finder/domain/api';
import { tenderNotFoundProblem } from '@tender-finder/domain/tenders';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { isProblem } from '../../platform/api/errors';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import { EmptyState, ErrorState } from '../../ui';

interface TenderFailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Retrying cannot fix a link with an unknown or malformed control number. */
export function TenderFailure({
  error,
  onRetry,
}: TenderFailureProps): ReactElement {
  const navigation = useAppNavigation();
  const isBrokenLink =
    isProblem(error, tenderNotFoundProblem) ||
    isProblem(error, commonProblems.invalidRequest);
  if (!isBrokenLink) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={SearchX}
      title={tenderNotFoundProblem.message}
      message="O link pode estar incompleto ou ser de uma licitação antiga."
      action={{
        label: 'Ir para a busca',
        onPress: () => navigateToTab(navigation, 'Find'),
      }}
    />
  );
}
