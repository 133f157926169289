import { Linter } from 'eslint';

import phoneLintRules from './phone-lint-rules';

function listMessages(code) {
  const config = {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: phoneLintRules as Linter.RulesRecord,
  };
  return new Linter().verify(code, config).map((problem) => problem.message);
}

test.each([
  ["Platform.OS === 'web'", 'stand-in'],
  ['<Pressable style={() => null} />', 'style functions'],
  ['<Animated.View className="flex-1" />', 'core components only'],
  ['<Text style={{ fontWeight: 700 }} />', 'loaded font'],
  ['<Slider aria-label={label} />', 'aria prop'],
  ['<AppText aria-live="polite" />', 'aria prop'],
  ['<View onAccessibilityEscape={onClose} />', 'collapsable'],
  ['<Text className="p-1 tabular-nums" />', 'no style'],
  ['<View className={`active:scale-95 ${className}`} />', 'remounts'],
  ['<View className="grow basis-[57px]" />', 'flex-basis'],
  ['<View className="max-w-[420px]" style={{ aspectRatio: 2 }} />', 'aspectRatio'],
  ['values.toSorted()', 'may lack'],
  ['new Intl.ListFormat()', 'Hermes implements only'],
  ["new TextDecoder('latin1')", 'only UTF-8'],
  ['Buffer.from(text)', 'Buffer'],
])('%s is reported', (code, expectedText) => {
  expect(listMessages(code)).toEqual([expect.stringContaining(expectedText)]);
});

test.each([
  '<View collapsable={false} onAccessibilityEscape={onClose} />',
  '<View aria-live="polite" className="grow basis-[16%]" />',
  '<View className="max-w-[420px]"><View style={{ aspectRatio: 2 }} /></View>',
])('%s is accepted', (code) => {
  expect(listMessages(code)).toEqual([]);
});
