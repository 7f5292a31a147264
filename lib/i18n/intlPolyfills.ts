// Hermes has no Intl.PluralRules, which i18next needs. Its Intl.DateTimeFormat, which @date-fns/tz uses, rejects some
// valid time zone names on iOS, and a clinician's phone must resolve the zone of every patient.
// The forced variants skip feature detection, which FormatJS documents as slow on Android.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
