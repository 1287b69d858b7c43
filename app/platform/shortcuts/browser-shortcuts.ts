import type { Shortcuts } from './shortcuts';

function isShortcutEvent(event: KeyboardEvent): boolean {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = document.activeElement?.matches('input, textarea');
  return !hasModifier && !isTyping && !document.querySelector('[aria-modal]');
}

export function createBrowserShortcuts(): Shortcuts {
  return {
    subscribe(handlers) {
      function handleKeyDown(event: KeyboardEvent): void {
        const handler = handlers[event.key];
        if (!handler || !isShortcutEvent(event)) return;
        event.preventDefault();
        handler();
      }
      document.addEventListener('keydown', handleKeyDown);
      return () => document.removeEventListener('keydown', handleKeyDown);
    },
  };
}
