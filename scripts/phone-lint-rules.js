/** ESLint rules for code that works in the preview and in Jest but fails on a phone. */

/** Returns the selector of the strings in a `className` that match `pattern`. */
function createClassSelector(pattern) {
  const text = `:matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`;
  return `JSXAttribute[name.name=/lassName$/] ${text}`;
}

const RESTRICTED_SYNTAX = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Pass a stand-in from dev/ instead of branching on the web platform.',
  },
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: 'NativeWind drops style functions on the phone. Use an active: class.',
  },
  {
    selector:
      'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(Canvas|FlashList|GestureHandlerRootView|Slider|Svg|WebView)$/]) > JSXAttribute[name.name=/lassName$/]',
    message: 'NativeWind converts className on core components only. Use style.',
  },
  {
    selector:
      "Property[key.name=/^font(Weight|Style)$/], JSXAttribute[name.name=/^font(Weight|Style)$/], JSXAttribute[name.name='className'] Literal[value=/italic/]",
    message: 'Android replaces a loaded font that is given a weight or style. Use its family.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Canvas|Slider|WebView)$/] > JSXAttribute[name.name=/^aria-/], JSXOpeningElement[name.name=/^(App)?Text(Input)?$/] > JSXAttribute[name.name=/^aria-(live|value)/]',
    message: 'This component ignores this aria prop on the phone. Set it on an enclosing View.',
  },
  {
    selector:
      "JSXOpeningElement:not(:has(JSXAttribute[name.name='collapsable'])) > JSXAttribute[name.name='onAccessibilityEscape']",
    message: 'View flattening moves the children out of this view. Set collapsable={false}.',
  },
  {
    selector: createClassSelector(/(^| )(fixed|sticky|grid|blur|\w+-nums)( |$)/),
    message: 'NativeWind compiles this class to no style on the phone.',
  },
  {
    selector: createClassSelector(/\b(transition|animate-|ring|scale-|rotate-|translate-)/),
    message: 'NativeWind remounts a view that gains an animation or a CSS variable. Use style.',
  },
  {
    selector: createClassSelector(/basis-.\d+px/),
    message: "Yoga ignores flex-basis along a ScrollView's axis. Use a width or a height.",
  },
  {
    selector: "JSXOpeningElement:has(Literal[value=/max-w-/]) Property[key.name='aspectRatio']",
    message: 'Yoga applies aspectRatio before max-width. Set the ratio on a child View.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted)$/]',
    message: 'Hermes or React Native may lack this method.',
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
    message: "Expo's TextDecoder accepts only UTF-8.",
  },
  {
    selector: 'JSXText[value=/[A-Za-z]{2}/]',
    message: 'Visible text goes through i18next.',
  },
];

const BROWSER_AND_NODE_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'process',
  'window',
];

module.exports = {
  'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
  'no-restricted-globals': ['error', ...BROWSER_AND_NODE_GLOBALS],
};
