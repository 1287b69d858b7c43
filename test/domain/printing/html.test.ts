import { html } from '@tender-finder/domain/printing';
import { expect, test } from 'vitest';

test('escapes interpolated text', () => {
  expect(html`<p>${'<b>"A" & B'}</p>`.markup).toBe(
    '<p>&lt;b&gt;&quot;A&quot; &amp; B</p>',
  );
});

test('nests markup without escaping it twice', () => {
  const words = ['<', '&'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${words}</p>`.markup).toBe('<p><b>&lt;</b><b>&amp;</b></p>');
});
