// Hermes has no Intl.PluralRules, and without it Russian plurals go wrong silently.
import 'intl-pluralrules';
