import type { Settings } from '../../../server/config';

/** Points the server at a stand-in, which needs no pauses between calls. */
export function buildPncpSettings(url: string): Settings {
  return {
    PNCP_URL: url,
    PNCP_LIST_PAUSE_MS: '0',
    PNCP_DETAIL_PAUSE_MS: '0',
    PNCP_BLOCK_PAUSE_MS: '0',
    PNCP_RETRY_PAUSE_MS: '0',
  };
}
