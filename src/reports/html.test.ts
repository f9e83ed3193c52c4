import { html } from './html';

test('escapes typed text', () => {
  expect(html`${'<b> & "x"'}`.markup).toBe('&lt;b&gt; &amp; &quot;x&quot;');
});

test('keeps nested markup', () => {
  expect(html`${[html`<b>${'<'}</b>`, null]}`.markup).toBe('<b>&lt;</b>');
});
