const TEMPLATE_FIELDS = ['value', 'time', 'weekday', 'minutes'] as const;
const PLACEHOLDER_PATTERN = /\{(\w+)\}/;

export type TemplateField = (typeof TEMPLATE_FIELDS)[number];

/** A list of parts, so that text from the user is never searched for placeholders. */
export type TextTemplate = ({ text: string } | { field: TemplateField })[];

function isTemplateField(name: string): name is TemplateField {
  return TEMPLATE_FIELDS.some((field) => field === name);
}

/** Each `{name}` in `pattern` is a field or a key of `literals`. */
export function parseTemplate(
  pattern: string,
  literals: Record<string, string> = {},
): TextTemplate {
  return pattern.split(PLACEHOLDER_PATTERN).flatMap((token, index): TextTemplate => {
    // `split` puts the captured names at the odd indices.
    if (index % 2 === 0) return token === '' ? [] : [{ text: token }];
    if (isTemplateField(token)) return [{ field: token }];
    const text = literals[token];
    if (text === undefined) throw new Error(`unknown placeholder {${token}} (pattern=${pattern})`);
    return [{ text }];
  });
}

export function fillTemplate(
  template: TextTemplate,
  values: Partial<Record<TemplateField, string>>,
): string {
  return template.map((part) => ('text' in part ? part.text : (values[part.field] ?? ''))).join('');
}
