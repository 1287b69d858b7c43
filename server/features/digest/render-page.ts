import { html, type Html } from '@tender-finder/domain/printing';

export const COLORS = {
  primary: '#0B5D4B',
  muted: '#55635E',
  border: '#E4E9E7',
};

/** The frame of the digest and of its web pages. Mail clients need inline styles. */
export function renderPage(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body
        style="margin: 0; padding: 16px; background: #F5F7F6; color: #14201C; font: 15px/1.45 Inter, Arial, sans-serif"
      >
        <div
          style="max-width: 560px; margin: auto; padding: 20px; background: #FFFFFF; border: 1px solid ${COLORS.border}; border-radius: 14px"
        >
          <p style="margin: 0; color: ${COLORS.primary}; font-weight: bold">
            Edital à Vista
          </p>
          <h1 style="margin: 4px 0 0; font-size: 24px">${title}</h1>
          ${content}
        </div>
      </body>
    </html>`.markup;
}
