import { useMemo } from 'react';
import { type LinkSource, systemLinks } from '../../platform/links';
import { usePlatform } from '../../platform/platform';

function mergeLinkSources(first: LinkSource, second: LinkSource): LinkSource {
  return {
    getInitialURL: async () =>
      (await first.getInitialURL()) ?? second.getInitialURL(),
    subscribe(listener) {
      const disposers = [first.subscribe(listener), second.subscribe(listener)];
      return () => disposers.forEach((dispose) => dispose());
    },
  };
}

/** The system's links and those of tapped notifications. */
export function useIncomingLinks(): LinkSource {
  const { notifier } = usePlatform();
  return useMemo(
    () =>
      notifier ? mergeLinkSources(notifier.links, systemLinks) : systemLinks,
    [notifier],
  );
}
