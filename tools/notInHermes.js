// What Node and Chromium have and the phone's engine lacks, so that no test would miss it. For ESLint's rules.
const message = 'Hermes lacks this.';

const STATICS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  RegExp: ['escape'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
};
const GIVES_ITERATOR = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPER = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

module.exports = {
  globals: ['Buffer', 'FinalizationRegistry', 'Iterator'].map((name) => ({ name, message })),

  properties: [
    { property: 'toSorted', message },
    ...Object.entries(STATICS).flatMap(([object, names]) => names.map((property) => ({ object, property, message }))),
  ],

  syntax: [
    'Literal[regex.flags=/v/]',
    '[callee.name="RegExp"][arguments.1.value=/v/]',
    `MemberExpression[property.name=${ITERATOR_HELPER}][object.callee.property.name=${GIVES_ITERATOR}][object.callee.object.name!="Object"]`,
  ].map((selector) => ({ selector, message })),
};
