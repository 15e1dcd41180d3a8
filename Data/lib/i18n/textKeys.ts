import type { Amount } from '../valuation/money';
import type { DisplayText } from './message';
import type { en } from './translations/en';

type PluralSuffix = '_one' | '_other';

/**
 * One `[key, template]` pair for each text under `Node`. A plural's key has no
 * suffix, and its template requires `count` even when the text omits it.
 */
type TextPairs<Node, Prefix extends string = ''> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? Name extends `${infer Stem}${PluralSuffix}`
      ? [`${Prefix}${Stem}`, Node[Name] | '{{count, number}}']
      : [`${Prefix}${Name}`, Node[Name]]
    : TextPairs<Node[Name], `${Prefix}${Name}.`>;
}[keyof Node & string];

type Templates = { [Pair in TextPairs<typeof en> as Pair[0]]: Pair[1] };

/** The dotted path of a text in the catalog, such as `common.cancel`. */
export type TextKey = keyof Templates;

/** The content of each `{{…}}`: a name, or a name and its format. */
type Placeholders<Template> =
  Template extends `${string}{{${infer Placeholder}}}${infer Rest}`
    ? Placeholder | Placeholders<Rest>
    : never;

type PlaceholderName<Placeholder> =
  Placeholder extends `${infer Name}, ${string}` ? Name : Placeholder;

type PlaceholderValue<Placeholder> = Placeholder extends `${string}, amount`
  ? Amount
  : Placeholder extends `${string}, ${string}`
    ? number
    : DisplayText | number;

/** The arguments after a key: none, or one value for each placeholder of its text. */
export type TextArguments<Key extends TextKey> = [
  Placeholders<Templates[Key]>,
] extends [never]
  ? []
  : [
      values: {
        [
          Placeholder in Placeholders<
            Templates[Key]
          > as PlaceholderName<Placeholder>
        ]: PlaceholderValue<Placeholder>;
      },
    ];
