// Hermes has no Intl.PluralRules, without which Arabic plurals are silently wrong.
import "intl-pluralrules";
