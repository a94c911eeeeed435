/** An English and a German name. The GeoNames dump does not tag its names with a language. */
type Translation = readonly [english: string, german: string];

const TRANSLATIONS: readonly Translation[] = [
  // Cities
  ['Athens', 'Athen'],
  ['Beijing', 'Peking'],
  ['Belgrade', 'Belgrad'],
  ['Brussels', 'Brüssel'],
  ['Bucharest', 'Bukarest'],
  ['Cairo', 'Kairo'],
  ['Cape Town', 'Kapstadt'],
  ['Cologne', 'Köln'],
  ['Copenhagen', 'Kopenhagen'],
  ['Florence', 'Florenz'],
  ['Hanover', 'Hannover'],
  ['Lisbon', 'Lissabon'],
  ['Luxembourg', 'Luxemburg'],
  ['Milan', 'Mailand'],
  ['Moscow', 'Moskau'],
  ['Munich', 'München'],
  ['Naples', 'Neapel'],
  ['Nice', 'Nizza'],
  ['Nuremberg', 'Nürnberg'],
  ['Prague', 'Prag'],
  ['Rome', 'Rom'],
  ['Strasbourg', 'Straßburg'],
  ['Tokyo', 'Tokio'],
  ['Vienna', 'Wien'],
  ['Warsaw', 'Warschau'],
  ['Zurich', 'Zürich'],
  // Regions
  ['Baden-Wurttemberg', 'Baden-Württemberg'],
  ['Bavaria', 'Bayern'],
  ['Carinthia', 'Kärnten'],
  ['Hesse', 'Hessen'],
  ['Lower Austria', 'Niederösterreich'],
  ['Lower Saxony', 'Niedersachsen'],
  ['North Rhine-Westphalia', 'Nordrhein-Westfalen'],
  ['Saxony', 'Sachsen'],
  ['Saxony-Anhalt', 'Sachsen-Anhalt'],
  ['State of Berlin', 'Land Berlin'],
  ['Styria', 'Steiermark'],
  ['Thuringia', 'Thüringen'],
  ['Tyrol', 'Tirol'],
  ['Upper Austria', 'Oberösterreich'],
];

/** `name` may be in either language. Without a translation it stands for both. */
export function translateName(name: string): Translation {
  return TRANSLATIONS.find((translation) => translation.includes(name)) ?? [name, name];
}
