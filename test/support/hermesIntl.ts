// Importing this file reduces Node's Intl to the parts that Hermes has on both platforms.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
