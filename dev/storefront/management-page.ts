import { escapeUTF8 } from 'entities';
import { type LedgerPurchase, PURCHASE_EVENTS } from '../stand-ins/stores';
import { STOREFRONT_PATH } from './protocol';

function renderPurchase(
  purchase: LedgerPurchase,
  email = 'No account',
): string {
  const { id, store, plan, state, willRenew, expiresAtMs } = purchase;
  const buttons = PURCHASE_EVENTS.map(
    (event) =>
      `<button formaction="${STOREFRONT_PATH}/purchases/${store}/${id}/${event}">${event}</button>`,
  );
  return `<hr><form method="post" enctype="text/plain" aria-label="${escapeUTF8(email)}">
    <h2>${escapeUTF8(email)}</h2>
    <p>${store}, ${plan}, ${state}, ${willRenew ? 'renews' : 'ends'} ${new Date(expiresAtMs).toISOString()}</p>
    ${buttons.join(' ')}</form>`;
}

export function renderManagementPage(
  purchases: readonly LedgerPurchase[],
  users: { id: string; email: string }[],
): string {
  const forms = purchases.map((purchase) =>
    renderPurchase(
      purchase,
      users.find(({ id }) => id === purchase.accountId)?.email,
    ),
  );
  return `<!doctype html><html lang="en"><title>Development store</title>
    <meta name="viewport" content="width=device-width">
    <body style="font-family: sans-serif; max-width: 45rem; margin: auto; padding: 1rem">
    <h1>Development store</h1>
    <p>Each button changes the purchase and sends the store's notification to the API.</p>
    ${forms.reverse().join('') || '<p>No purchases yet.</p>'}`;
}
