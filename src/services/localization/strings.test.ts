import de from '../../../assets/strings/de.json';
import en from '../../../assets/strings/en.json';

/** Returns the sorted placeholders of each string, by its dotted key. */
function listPlaceholders(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...(value.match(/{{\w+}}/g) ?? [])].sort()] as [string, string[]]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has a German string with the same placeholders for every English one', () => {
  expect(new Map(listPlaceholders(de))).toEqual(new Map(listPlaceholders(en)));
});
