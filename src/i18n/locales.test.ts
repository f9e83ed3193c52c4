import { en } from './locales/en';
import { si } from './locales/si';
import { ta } from './locales/ta';

function listPlaceholdersByKey(messages, prefix = '') {
  return Object.entries(messages)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key} ${[...new Set(value.match(/\{\{.+?\}\}/g))].sort()}`
        : listPlaceholdersByKey(value, `${prefix}${key}.`),
    )
    .sort();
}

test.each(Object.entries({ si, ta }))(
  '%s has the keys and placeholders of English',
  (_language, messages) => {
    expect(listPlaceholdersByKey(messages)).toEqual(listPlaceholdersByKey(en));
  },
);
